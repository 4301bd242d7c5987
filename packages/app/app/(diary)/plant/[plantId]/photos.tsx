export { PhotosScreen as default } from '@/screens/plant-photos/PhotosScreen'
