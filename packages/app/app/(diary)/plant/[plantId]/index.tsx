export { OverviewScreen as default } from '@/screens/plant-overview/OverviewScreen'
