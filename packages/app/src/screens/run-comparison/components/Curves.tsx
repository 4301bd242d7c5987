import type { Series } from '@fanleaf/shared/chart/series'
import { Metric } from '@fanleaf/shared/reading/metrics'
import { useMemo } from 'react'
import { Chart } from '@/components/chart/Chart'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import type { AlignedPair } from '@/screens/run-comparison/components/Aligned'
import { spoken } from '@/utils/join'

export function Curves(pair: AlignedPair) {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="small" tone="muted">
        {t('run.compare.curvesHint')}
      </Text>
      {Metric.literals.map((metric) => (
        <MetricCurves key={metric} metric={metric} {...pair} />
      ))}
    </>
  )
}

function MetricCurves({
  metric,
  sides,
  alignment,
}: AlignedPair & { metric: Metric }) {
  const { t } = useTranslation()
  const format = useFormat()
  const name = t(`terms.metric.${metric}`)
  const series = useMemo(
    () =>
      sides.map(
        ({ plant, curveOf }, side): Series => ({
          label: plant.name,
          look: side === 0 ? 'solid' : 'dashed',
          points: curveOf(metric),
        })
      ),
    [sides, metric]
  )

  return (
    <Card>
      <Chart
        series={series}
        quantity={metric}
        dayLabel={String}
        label={spoken(
          t('chart.of', { metric: name }),
          ...series.map(({ label }) => label)
        )}
        heading={
          <Text role="heading" aria-level={2} variant="title">
            {name}
            <Text
              variant="caption"
              tone="muted"
            >{` ${format.unit(metric)}`}</Text>
          </Text>
        }
        describe={({ x, y }) => ({
          value: format.measure(metric, y),
          detail: t(`run.compare.day.${alignment}`, { day: x }),
        })}
      />
    </Card>
  )
}
