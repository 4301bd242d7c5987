export { GrowFormScreen as default } from '@/screens/grow-form/GrowFormScreen'
