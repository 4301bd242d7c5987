export { DiaryCrash as ErrorBoundary } from '@/screens/shell/CrashScreens'
export { MainTabs as default } from '@/screens/shell/MainTabs'
