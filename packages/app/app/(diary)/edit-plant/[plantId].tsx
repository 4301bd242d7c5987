export { EditPlantScreen as default } from '@/screens/plant-form/EditPlantScreen'
