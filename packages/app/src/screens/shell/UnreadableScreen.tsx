import { useTranslation } from 'react-i18next'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'

export function UnreadableScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenScroll>
        <Notice
          icon="error-outline"
          title={t('shell.unreadable.title')}
          message={t('shell.unreadable.message')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </Notice>
      </ScreenScroll>
    </Screen>
  )
}
