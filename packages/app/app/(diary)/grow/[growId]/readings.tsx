export { ReadingsLogScreen as default } from '@/screens/readings-log/ReadingsLogScreen'
