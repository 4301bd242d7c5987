export { ChartsScreen as default } from '@/screens/plant-charts/ChartsScreen'
