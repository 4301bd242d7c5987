export { GrowSummaryScreen as default } from '@/screens/run-summary/GrowSummaryScreen'
