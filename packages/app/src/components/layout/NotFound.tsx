import { router } from 'expo-router'
import { GRACE_MS } from '@/components/layout/Loaded'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useSettled } from '@/hooks/useSettled'
import { useTranslation } from '@/i18n/useTranslation'

export function NotFound() {
  const { t } = useTranslation()
  // A screen whose record was just deleted closes before this shows.
  const isLasting = useSettled(true, 2 * GRACE_MS)
  return (
    <Screen>
      {isLasting && (
        <ScreenScroll>
          <Notice
            icon="search-off"
            title={t('shell.notFound.title')}
            message={t('shell.notFound.message')}
          >
            <Button
              label={t('shell.notFound.action')}
              onPress={() => router.dismissTo('/')}
            />
          </Notice>
        </ScreenScroll>
      )}
    </Screen>
  )
}
