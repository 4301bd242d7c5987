export { GrowDetailScreen as default } from '@/screens/grow-detail/GrowDetailScreen'
