import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@fanleaf/shared/settings/schema'
import { type ReactNode, useDeferredValue } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from '@/components/ui/keyboard/Keyboard'
import { OverlayHost } from '@/components/ui/overlay/Overlay'
import { ConfirmProvider } from '@/contexts/ConfirmContext'
import { TodayProvider } from '@/contexts/TodayContext'
import { LocaleProvider } from '@/i18n/LocaleContext'
import { AppLock } from '@/screens/lock/AppLock'
import { Toasts } from '@/screens/shell/components/Toasts'
import { MotionProvider } from '@/theme/MotionContext'
import { ThemeProvider } from '@/theme/ThemeContext'

interface Props {
  settings?: Settings
  children: ReactNode
}

/** What every screen stands on: theme, language, today, the lock, dialogs and toasts. */
export function AppFrame({ settings = DEFAULT_SETTINGS, children }: Props) {
  // Toasts bring Reanimated, which the first screen needn't wait for.
  const isDrawn = useDeferredValue(true, false)
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider theme={settings.theme}>
          <MotionProvider>
            <TodayProvider>
              <LocaleProvider settings={settings}>
                <AppLock isOn={settings.appLock}>
                  <OverlayHost>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </OverlayHost>
                  {isDrawn && <Toasts />}
                </AppLock>
              </LocaleProvider>
            </TodayProvider>
          </MotionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
