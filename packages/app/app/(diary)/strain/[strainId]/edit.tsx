export { EditStrainScreen as default } from '@/screens/strain-form/EditStrainScreen'
