export { ViewerScreen as default } from '@/screens/photo-viewer/ViewerScreen'
