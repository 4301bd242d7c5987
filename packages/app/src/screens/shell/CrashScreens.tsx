import { reloadAppAsync } from 'expo'
import type { ErrorBoundaryProps } from 'expo-router'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useJsonExport } from '@/hooks/useJsonExport'
import { useLaunch } from '@/hooks/useLaunch'
import { useTranslation } from '@/i18n/useTranslation'
import { AppFrame } from '@/screens/shell/components/AppFrame'
import { useAppFonts } from '@/theme/useAppFonts'

export function DiaryCrash({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation()
  const exportBackup = useJsonExport()
  // React never asks again for a route whose file a browser failed to fetch.
  const tryAgain =
    error.name === 'AsyncRequireError' ? () => reloadAppAsync() : retry
  return (
    <Screen>
      <ScreenScroll>
        <Notice
          icon="error-outline"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
        >
          <Button label={t('common.tryAgain')} onPress={tryAgain} />
          <Button
            variant="outlined"
            label={t('settings.export.label')}
            onPress={exportBackup}
          />
        </Notice>
      </ScreenScroll>
    </Screen>
  )
}

/** Stands in for the root layout, so it brings its own frame and lock. */
export function RootCrash(props: ErrorBoundaryProps) {
  const hasFonts = useAppFonts()
  const { isOpened, settings } = useLaunch()
  if (!hasFonts || !isOpened) return null
  return (
    <AppFrame settings={settings}>
      <DiaryCrash {...props} />
    </AppFrame>
  )
}
