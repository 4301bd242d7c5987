export { FoundPhotosScreen as default } from '@/screens/recovery/FoundPhotosScreen'
