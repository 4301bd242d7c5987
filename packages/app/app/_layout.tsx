export { RootCrash as ErrorBoundary } from '@/screens/shell/CrashScreens'
export { RootLayout as default } from '@/screens/shell/RootLayout'
