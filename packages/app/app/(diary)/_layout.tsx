export { DiaryCrash as ErrorBoundary } from '@/screens/shell/CrashScreens'
export { DiaryLayout as default } from '@/screens/shell/DiaryLayout'
