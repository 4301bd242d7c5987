import '@/theme/global.css'
import { useQuery } from '@tanstack/react-query'
import { SplashScreen, Stack } from 'expo-router'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { useRun } from '@/contexts/ServicesContext'
import { outlineQuery } from '@/hooks/useOutline'
import { AppFrame } from '@/screens/shell/components/AppFrame'
import { UnreadableScreen } from '@/screens/shell/UnreadableScreen'
import { useAppFonts } from '@/theme/useAppFonts'

void SplashScreen.preventAutoHideAsync()
// Off by default in a browser, where tabs out of sight would still take focus.
if (Platform.OS === 'web') enableScreens()

export function RootLayout() {
  const hasFonts = useAppFonts()
  const outline = useQuery(outlineQuery(useRun()))
  const isReady = hasFonts && outline.isFetched
  const isAdult = outline.data?.settings.ageConfirmedAt !== undefined

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <AppFrame settings={outline.data?.settings}>
      {outline.data ? (
        <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Protected guard={isAdult} redirectTo="welcome">
            <Stack.Screen name="(diary)" />
            <Stack.Screen name="+not-found" />
          </Stack.Protected>
          <Stack.Protected guard={!isAdult} redirectTo="(diary)">
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      ) : (
        <UnreadableScreen onRetry={() => void outline.refetch()} />
      )}
    </AppFrame>
  )
}
