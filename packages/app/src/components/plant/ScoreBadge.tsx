import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { isRunning } from '@fanleaf/shared/plant/history'
import { Pill } from '@/components/ui/Pill'
import { NO_VALUE } from '@/i18n/number-formats'
import { scoreText } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  report: PlantReport
  size: 'small' | 'large' | 'worded'
}

export function ScoreBadge({ report, size }: Props) {
  const { t } = useTranslation()
  if (!isRunning(report.plant)) return null
  const value = String(report.score?.value ?? NO_VALUE)
  return (
    <Pill
      // A dash alone on a disc would look like a button that removes the plant.
      look={report.score?.light ?? (size === 'worded' ? 'neutral' : 'bare')}
      text={size === 'worded' ? t('plant.score.short', { value }) : value}
      spokenLabel={scoreText(t, report.score)}
      isLarge={size !== 'small'}
    />
  )
}
