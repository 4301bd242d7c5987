import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import type { Progress } from '@/hooks/useLongCommand'
import { useSettled } from '@/hooks/useSettled'
import { useTranslation } from '@/i18n/useTranslation'

/** A double tap's second half lands on this sheet, and must not cancel. */
const DOUBLE_TAP_MS = 500

export function ProgressSheet({
  title,
  share,
  cancel,
}: Progress & { title: string }) {
  const { t } = useTranslation()
  const isFinishing = share === 1
  const isSettled = useSettled(true, DOUBLE_TAP_MS)
  const stop = () => isSettled && cancel()
  return (
    <Sheet
      title={title}
      onClose={stop}
      footer={
        <Button
          variant="outlined"
          label={t('common.cancel')}
          disabled={isFinishing}
          onPress={stop}
        />
      }
    >
      <Card className="gap-3">
        <Text variant="figure">
          {isFinishing
            ? t('backup.progress.finishing')
            : t('backup.progress.percent', {
                percent: Math.round(share * 100),
              })}
        </Text>
        <ProgressBar label={title} value={share} />
        <Text variant="small" tone="muted">
          {t('backup.progress.stay')}
        </Text>
      </Card>
    </Sheet>
  )
}
