export { PhotoCompareScreen as default } from '@/screens/photo-compare/PhotoCompareScreen'
