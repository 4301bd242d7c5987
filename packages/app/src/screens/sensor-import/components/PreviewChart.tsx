import { hourPoints } from '@fanleaf/shared/chart/points'
import { placed } from '@fanleaf/shared/chart/position'
import type { Series } from '@fanleaf/shared/chart/series'
import type { PreviewSensor } from '@fanleaf/shared/sensor/preview'
import { useMemo } from 'react'
import { Chart } from '@/components/chart/Chart'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

/** The file's temperature, or its humidity where it has none. */
export function PreviewChart({ readings }: { readings: PreviewSensor }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { hours, total } = readings
  const metric = total.temp ? 'temp' : 'rh'
  const name = t(`terms.metric.${metric}`)
  const spread = total[metric]
  const extremes =
    spread && format.withUnit(metric, format.range(metric, spread))
  const label = spoken(name, extremes)
  const series = useMemo(
    (): Series[] => [
      { label, look: 'envelope', points: hourPoints(placed(hours), metric) },
    ],
    [label, hours, metric]
  )
  return (
    <Chart
      series={series}
      quantity={metric}
      plotHeight={96}
      label={spoken(t('chart.of', { metric: name }), extremes)}
    />
  )
}
