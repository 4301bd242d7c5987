export { StrainDetailScreen as default } from '@/screens/strain-detail/StrainDetailScreen'
