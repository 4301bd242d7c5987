export { StrainFormScreen as default } from '@/screens/strain-form/StrainFormScreen'
