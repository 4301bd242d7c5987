import { type ChartRange, periodOf } from '@fanleaf/shared/chart/period'
import { type PlantRecords, recordsIn } from '@fanleaf/shared/chart/plant-chart'
import { Metric } from '@fanleaf/shared/reading/metrics'
import { useMemo } from 'react'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useToday } from '@/contexts/TodayContext'
import { MetricCard } from '@/screens/plant-charts/components/MetricCard'

interface Props {
  records: PlantRecords
  range: ChartRange
}

export function MetricCharts({ records, range }: Props) {
  const report = useOpenPlant()
  const today = useToday()
  const shown = useMemo(
    () => recordsIn(records, report.plant, periodOf(report, range, today)),
    [records, report, range, today]
  )
  return Metric.literals.map((metric) => (
    <MetricCard key={metric} metric={metric} records={shown} />
  ))
}
