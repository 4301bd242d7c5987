export { NewEntryScreen as default } from '@/screens/entry-form/NewEntryScreen'
