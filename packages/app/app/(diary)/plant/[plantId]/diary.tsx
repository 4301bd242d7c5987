export { DiaryScreen as default } from '@/screens/plant-diary/DiaryScreen'
