export { RivalPickerScreen as default } from '@/screens/run-comparison/RivalPickerScreen'
