import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import type { Alignment } from '@fanleaf/shared/run/comparison'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { Header } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { NotFound } from '@/components/layout/NotFound'
import { COLUMN, Screen, ScreenScroll } from '@/components/layout/Screen'
import { SegmentedTabs } from '@/components/ui/SegmentedTabs'
import { usePlantReport } from '@/hooks/usePlantReports'
import { useRuns } from '@/hooks/useRuns'
import { useTranslation } from '@/i18n/useTranslation'
import { Aligned } from '@/screens/run-comparison/components/Aligned'
import { Curves } from '@/screens/run-comparison/components/Curves'
import { NearestPhotos } from '@/screens/run-comparison/components/NearestPhotos'
import { Summaries } from '@/screens/run-comparison/components/Summaries'
import { cx, dotted } from '@/utils/join'

const TABS = ['summary', 'charts', 'photos'] as const

export function ComparisonScreen() {
  const { plantId, rivalId } = useLocalSearchParams<{
    plantId: string
    rivalId: string
  }>()
  const left = usePlantReport(plantId)
  const right = usePlantReport(rivalId)
  return left && right && plantId !== rivalId ? (
    <Comparison reports={[left, right]} />
  ) : (
    <NotFound />
  )
}

function Comparison({ reports }: { reports: readonly PlantReport[] }) {
  const { t } = useTranslation()
  const plants = reports.map(({ plant }) => plant)
  const query = useRuns(plants)
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary')
  const [alignment, setAlignment] = useState<Alignment>('seedling')

  return (
    <Screen>
      <Header
        title={t('run.compare.title')}
        subtitle={dotted(...plants.map(({ name }) => name))}
      />
      <View className={cx(COLUMN, 'pb-3')}>
        <SegmentedTabs
          options={TABS}
          value={tab}
          onChange={setTab}
          labelOf={(name) => t(`run.compare.tabs.${name}`)}
        />
      </View>
      <Loaded query={query} rowHeight={160}>
        {(runs) => (
          <ScreenScroll isReadOnly key={tab}>
            {tab === 'summary' ? (
              <Summaries reports={reports} runs={runs} />
            ) : (
              <Aligned runs={runs} value={alignment} onChange={setAlignment}>
                {(pair) =>
                  tab === 'charts' ? (
                    <Curves {...pair} />
                  ) : (
                    <NearestPhotos key={pair.alignment} {...pair} />
                  )
                }
              </Aligned>
            )}
          </ScreenScroll>
        )}
      </Loaded>
    </Screen>
  )
}
