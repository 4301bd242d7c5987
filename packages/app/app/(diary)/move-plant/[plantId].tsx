export { MovePlantScreen as default } from '@/screens/plant-move/MovePlantScreen'
