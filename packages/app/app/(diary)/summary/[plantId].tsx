export { PlantSummaryScreen as default } from '@/screens/run-summary/PlantSummaryScreen'
