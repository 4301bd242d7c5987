import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useCommand } from '@/hooks/useCommand'
import { useRelaunch } from '@/hooks/useLaunch'
import { useTranslation } from '@/i18n/useTranslation'
import { takeOver } from '@/services/store/tabs'

export function OtherTabScreen() {
  const { t } = useTranslation()
  const { mutate } = useCommand(() => takeOver, { onDone: useRelaunch() })
  return (
    <Screen>
      <ScreenScroll>
        <Notice
          icon="tab"
          title={t('recovery.openElsewhere.title')}
          message={t('recovery.openElsewhere.message')}
        >
          <Button
            label={t('recovery.openElsewhere.action')}
            onPress={() => mutate(undefined)}
          />
        </Notice>
      </ScreenScroll>
    </Screen>
  )
}
