export { NewPlantScreen as default } from '@/screens/plant-form/NewPlantScreen'
