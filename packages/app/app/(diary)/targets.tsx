export { TargetsScreen as default } from '@/screens/targets/TargetsScreen'
