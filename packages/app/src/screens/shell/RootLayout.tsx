import '@/theme/stylesheets'
import { SplashScreen, Stack } from 'expo-router'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { FocusKeeper } from '@/components/ui/access/focus'
import { useLaunch } from '@/hooks/useLaunch'
import { OtherTabScreen } from '@/screens/recovery/OtherTabScreen'
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen'
import { AppFrame } from '@/screens/shell/components/AppFrame'
import { PhotosAtLaunch } from '@/screens/shell/components/PhotosAtLaunch'
import { SnapshotKeeper } from '@/screens/shell/components/SnapshotKeeper'
import { useAppFonts } from '@/theme/useAppFonts'

void SplashScreen.preventAutoHideAsync()
// Off by default in a browser, where tabs out of sight would still take focus.
if (Platform.OS === 'web') enableScreens()

export function RootLayout() {
  const hasFonts = useAppFonts()
  const { isOpened, trouble, settings } = useLaunch()
  const isReady = hasFonts && isOpened
  const isAdult = settings?.ageConfirmedAt !== undefined

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <AppFrame settings={settings}>
      <FocusKeeper />
      {!trouble && <SnapshotKeeper />}
      {!trouble && <PhotosAtLaunch />}
      {trouble?.reason === 'openElsewhere' ? (
        <OtherTabScreen />
      ) : trouble ? (
        <RecoveryScreen {...trouble} />
      ) : (
        <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Protected guard={isAdult} redirectTo="welcome">
            <Stack.Screen name="(diary)" />
            <Stack.Screen name="+not-found" />
          </Stack.Protected>
          <Stack.Protected guard={!isAdult} redirectTo="(diary)">
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      )}
    </AppFrame>
  )
}
