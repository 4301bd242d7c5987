export { PlantLayout as default } from '@/screens/plant/PlantLayout'
