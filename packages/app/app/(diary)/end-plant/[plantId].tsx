export { EndPlantScreen as default } from '@/screens/plant-end/EndPlantScreen'
