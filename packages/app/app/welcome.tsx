export { GateScreen as default } from '@/screens/gate/GateScreen'
