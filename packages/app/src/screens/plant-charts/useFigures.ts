import type { Stats } from '@fanleaf/shared/chart/points'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import { useFormat } from '@/i18n/LocaleContext'
import { withSymbol } from '@/i18n/number-formats'
import { useTranslation } from '@/i18n/useTranslation'
import type { Figures } from '@/screens/plant-charts/components/StatsRow'
import { spoken } from '@/utils/join'

const MEASURES = ['min', 'mean', 'max'] as const

/** Words the figures under a chart, for the eye and for a screen reader. */
export function useFigures(metric: Metric) {
  const { t } = useTranslation()
  const format = useFormat()

  return (stats: Stats, source: string | undefined): Figures => {
    const cells = MEASURES.map(
      (measure): Record<'name' | 'shown' | 'said', string> => ({
        name: t(`chart.stats.${measure}`),
        shown: format.value(metric, stats[measure]),
        said: format.measure(metric, stats[measure]),
      })
    )
    if (stats.percentInRange !== undefined) {
      const shown = withSymbol(stats.percentInRange, '%')
      cells.push({ name: t('chart.stats.inRange'), shown, said: shown })
    }
    const parts = cells.map(({ name, said }) => `${name} ${said}`)
    return { source, cells, spokenLabel: spoken(source, ...parts) }
  }
}
