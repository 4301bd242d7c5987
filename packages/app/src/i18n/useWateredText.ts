import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { thirstOf } from '@fanleaf/shared/entry/watering-due'
import { useToday } from '@/contexts/TodayContext'
import { useTranslation } from '@/i18n/useTranslation'

/** "Watered 2 days ago", for a running plant that has had water. */
export function useWateredText() {
  const { t } = useTranslation()
  const today = useToday()
  return (report: PlantReport) => {
    const { daysSince } = thirstOf(report, today)
    return daysSince === undefined
      ? undefined
      : t('logging.watered', { when: t('terms.daysAgo', { count: daysSince }) })
  }
}
