import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@fanleaf/shared/settings/schema'
import type { ReactNode } from 'react'
import { AfterFirstFrame } from '@/components/layout/AfterFirstFrame'
import { KeyboardProvider } from '@/components/ui/keyboard/Keyboard'
import { OverlayHost } from '@/components/ui/overlay/Overlay'
import { Toasts } from '@/components/ui/toast'
import { ConfirmProvider } from '@/contexts/ConfirmContext'
import { TodayProvider } from '@/contexts/TodayContext'
import { LocaleProvider } from '@/i18n/LocaleContext'
import { AppLock } from '@/screens/lock/AppLock'
import { GestureRoot } from '@/screens/shell/components/GestureRoot'
import { MotionProvider } from '@/theme/MotionContext'
import { ThemeProvider } from '@/theme/ThemeContext'

interface Props {
  settings?: Settings
  children: ReactNode
}

/** What every screen stands on: theme, language, today, the lock, dialogs and toasts. */
export function AppFrame({ settings = DEFAULT_SETTINGS, children }: Props) {
  return (
    <GestureRoot>
      <KeyboardProvider>
        <ThemeProvider theme={settings.theme}>
          <MotionProvider>
            <TodayProvider>
              <LocaleProvider settings={settings}>
                <AppLock isOn={settings.appLock}>
                  <OverlayHost>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </OverlayHost>
                  <AfterFirstFrame>
                    <Toasts />
                  </AfterFirstFrame>
                </AppLock>
              </LocaleProvider>
            </TodayProvider>
          </MotionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureRoot>
  )
}
