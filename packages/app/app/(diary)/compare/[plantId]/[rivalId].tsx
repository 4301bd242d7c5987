export { ComparisonScreen as default } from '@/screens/run-comparison/ComparisonScreen'
