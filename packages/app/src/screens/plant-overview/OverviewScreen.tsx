import { isRunning } from '@fanleaf/shared/plant/history'
import { ScrollView, View } from 'react-native'
import { COLUMN, DockSpace, Screen } from '@/components/layout/Screen'
import { NewEntryFab } from '@/components/plant/NewEntryFab'
import { PlantTabBar } from '@/components/plant/PlantTabBar'
import { ScoreBadge } from '@/components/plant/ScoreBadge'
import { Text } from '@/components/ui/Text'
import { useOpenPlant } from '@/contexts/PlantContext'
import { usePlantWords } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { EndedCard } from '@/screens/plant-overview/components/EndedCard'
import { GaugeCard } from '@/screens/plant-overview/components/GaugeCard'
import { HarvestCard } from '@/screens/plant-overview/components/HarvestCard'
import { Hero } from '@/screens/plant-overview/components/Hero'
import { MovesCard } from '@/screens/plant-overview/components/MovesCard'
import { PhaseCard } from '@/screens/plant-overview/components/PhaseCard'
import { RunLinks } from '@/screens/plant-overview/components/RunLinks'
import { VpdArithmetic } from '@/screens/plant-overview/components/VpdArithmetic'
import { cx, dotted } from '@/utils/join'

export function OverviewScreen() {
  const { t } = useTranslation()
  const report = useOpenPlant()
  const { plant, gauges } = report
  const { causes } = usePlantWords(report)

  return (
    <Screen>
      <ScrollView>
        <Hero />
        <View
          className={cx(
            COLUMN,
            '-mt-[32px] gap-3 rounded-t-sheet bg-page pt-5 md:mt-0'
          )}
        >
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <View className="max-w-full grow basis-44">
              <Text role="heading" variant="figure">
                {plant.name}
              </Text>
              <Text variant="small" tone="muted">
                {dotted(plant.strainName, t(`terms.plantType.${plant.type}`))}
              </Text>
            </View>
            <ScoreBadge report={report} size="worded" />
            {causes ? (
              <Text variant="small" tone="secondary" className="w-full">
                {causes}
              </Text>
            ) : null}
          </View>
          <PlantTabBar current="index" />
          {plant.ended ? (
            <EndedCard report={report} />
          ) : (
            <PhaseCard report={report} />
          )}
          {(plant.harvestedAt || plant.harvest) && (
            <HarvestCard plant={plant} />
          )}
          {!isRunning(plant) && <RunLinks plant={plant} />}
          <View className="flex-row flex-wrap gap-3">
            {gauges.map((gauge) => (
              <GaugeCard key={gauge.metric} gauge={gauge} />
            ))}
          </View>
          <VpdArithmetic report={report} />
          {plant.moves && <MovesCard plant={plant} />}
        </View>
        <DockSpace />
      </ScrollView>
      <NewEntryFab />
    </Screen>
  )
}
