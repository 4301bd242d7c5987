import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { useTranslation } from '@/i18n/useTranslation'

export function PlantProgress({ report }: { report: PlantReport }) {
  const { t } = useTranslation()
  if (report.plant.ended) return null
  return (
    <ProgressBar label={t('plant.progress')} value={report.outlook.progress} />
  )
}
