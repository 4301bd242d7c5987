import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { useTranslation } from 'react-i18next'
import { ProgressBar } from '@/components/ui/ProgressBar'

export function PlantProgress({ report }: { report: PlantReport }) {
  const { t } = useTranslation()
  if (report.plant.ended) return null
  return (
    <ProgressBar label={t('plant.progress')} value={report.outlook.progress} />
  )
}
