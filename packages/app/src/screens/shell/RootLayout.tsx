import '@/theme/stylesheets'
import { SplashScreen } from 'expo-router'
import { useEffect } from 'react'
import { AfterFirstFrame } from '@/components/layout/AfterFirstFrame'
import { FocusKeeper } from '@/components/ui/access/focus'
import { useLaunch } from '@/hooks/useLaunch'
import { OtherTabScreen } from '@/screens/recovery/OtherTabScreen'
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen'
import { AppFrame } from '@/screens/shell/components/AppFrame'
import { PhotosAtLaunch } from '@/screens/shell/components/PhotosAtLaunch'
import { RouteFetcher } from '@/screens/shell/components/RouteFetcher'
import { SnapshotKeeper } from '@/screens/shell/components/SnapshotKeeper'
import { Switch } from '@/screens/shell/components/Switch'
import { useAppFonts } from '@/theme/useAppFonts'

void SplashScreen.preventAutoHideAsync()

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
      <AfterFirstFrame>
        <RouteFetcher />
        {!trouble && <SnapshotKeeper />}
        {!trouble && <PhotosAtLaunch />}
      </AfterFirstFrame>
      {trouble?.reason === 'openElsewhere' ? (
        <OtherTabScreen />
      ) : trouble ? (
        <RecoveryScreen {...trouble} />
      ) : (
        <Switch>
          <Switch.Protected guard={isAdult} redirectTo="welcome">
            <Switch.Screen name="(diary)" />
            <Switch.Screen name="+not-found" />
          </Switch.Protected>
          <Switch.Protected guard={!isAdult} redirectTo="(diary)">
            <Switch.Screen name="welcome" />
          </Switch.Protected>
        </Switch>
      )}
    </AppFrame>
  )
}
