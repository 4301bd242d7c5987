export { StrainSearchScreen as default } from '@/screens/strain-search/StrainSearchScreen'
