export { EditEntryScreen as default } from '@/screens/entry-form/EditEntryScreen'
