import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { ReadingPoint } from '@fanleaf/shared/chart/points'
import { growDayOn } from '@fanleaf/shared/plant/history'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import type { PointWords } from '@/components/chart/Readout'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { openEntry } from '@/utils/entry-routes'
import { dotted } from '@/utils/join'

export function usePointWords(metric: Metric) {
  const { t } = useTranslation()
  const format = useFormat()
  const { plant } = useOpenPlant()

  return ({ y, at, verdict, entry, spread }: ReadingPoint): PointWords => {
    const day = dayOf(at)
    const value = t(`terms.brief.${metric}`, {
      value: format.value(metric, y),
      unit: format.unit(metric),
    })
    return {
      value: spread ? `${value} (${format.range(metric, spread)})` : value,
      verdict,
      detail: dotted(
        format.day(day),
        format.time(at),
        t('plant.day', { day: growDayOn(plant, day) })
      ),
      onOpen: entry && (() => openEntry(entry)),
    }
  }
}
