import { CHART_RANGES, type ChartRange } from '@fanleaf/shared/chart/period'
import { isRunning } from '@fanleaf/shared/plant/history'
import { useState } from 'react'
import { Loaded } from '@/components/layout/Loaded'
import { ScreenScroll } from '@/components/layout/Screen'
import { PlantTabScreen } from '@/components/plant/PlantTabScreen'
import { ChoiceChips } from '@/components/ui/ChoiceChips'
import { useOpenPlant } from '@/contexts/PlantContext'
import { usePlantRecords } from '@/hooks/usePlantRecords'
import { useTranslation } from '@/i18n/useTranslation'
import { MetricCharts } from '@/screens/plant-charts/components/MetricCharts'

export function ChartsScreen() {
  const { t } = useTranslation()
  const { plant } = useOpenPlant()
  const query = usePlantRecords(plant.id)
  const [range, setRange] = useState<ChartRange>(isRunning(plant) ? 8 : 'all')

  return (
    <PlantTabScreen tab="charts">
      <Loaded query={query} rowHeight={280}>
        {(records) => (
          <ScreenScroll>
            <ChoiceChips
              label={t('chart.range')}
              options={CHART_RANGES}
              value={range}
              onChange={setRange}
              labelOf={(weeks) =>
                weeks === 'all' ? t('chart.all') : t('chart.weeks', { weeks })
              }
            />
            <MetricCharts records={records} range={range} />
          </ScreenScroll>
        )}
      </Loaded>
    </PlantTabScreen>
  )
}
