import type { PeriodRecords } from '@fanleaf/shared/chart/plant-chart'
import { hasCurve } from '@fanleaf/shared/chart/series'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import { View } from 'react-native'
import { Chart } from '@/components/chart/Chart'
import { ReadingPill } from '@/components/reading/ReadingPill'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { LeafOffsets } from '@/screens/plant-charts/components/LeafOffsets'
import { StatsRow } from '@/screens/plant-charts/components/StatsRow'
import { useFigures } from '@/screens/plant-charts/useFigures'
import { useMetricChart } from '@/screens/plant-charts/useMetricChart'
import { usePointWords } from '@/screens/plant-charts/usePointWords'
import { spoken } from '@/utils/join'

interface Props {
  metric: Metric
  records: PeriodRecords
}

export function MetricCard({ metric, records }: Props) {
  const { t } = useTranslation()
  const unit = useFormat().unit(metric)
  const content = useMetricChart(metric, records)
  const describe = usePointWords(metric)
  const figuresOf = useFigures(metric)

  const { series } = content
  const name = t(`terms.metric.${metric}`)
  const latest = series.find(({ source }) => source === 'typed')?.points.at(-1)
  const isPlain = series.every(({ source }) => source === 'typed')
  const rows = hasCurve(series)
    ? series.map(({ stats, label }) =>
        figuresOf(stats, isPlain ? undefined : label)
      )
    : []

  const heading = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="title" className="shrink">
        {name}
        {unit !== '' && (
          <Text variant="caption" tone="muted">{` ${unit}`}</Text>
        )}
      </Text>
      {latest?.verdict && (
        <ReadingPill
          metric={metric}
          value={latest.y}
          verdict={latest.verdict}
        />
      )}
    </View>
  )

  return (
    <Card className="gap-3">
      <Chart
        {...content}
        quantity={metric}
        label={spoken(t('chart.of', { metric: name }), rows[0]?.spokenLabel)}
        heading={heading}
        describe={describe}
      />
      {[...rows.entries()].map(([place, figures]) => (
        <StatsRow key={place} {...figures} />
      ))}
      {metric === 'vpd' && <LeafOffsets tracks={series} />}
    </Card>
  )
}
