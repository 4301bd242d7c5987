export { RepairScreen as default } from '@/screens/recovery/RepairScreen'
