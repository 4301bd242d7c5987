export { EditGrowScreen as default } from '@/screens/grow-form/EditGrowScreen'
