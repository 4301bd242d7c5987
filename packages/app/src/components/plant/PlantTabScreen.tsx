import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Header } from '@/components/layout/Headers'
import { COLUMN, Screen } from '@/components/layout/Screen'
import { PlantMenu } from '@/components/plant/PlantMenu'
import { type PlantTab, PlantTabBar } from '@/components/plant/PlantTabBar'
import { useOpenPlant } from '@/contexts/PlantContext'
import { usePlantWords } from '@/i18n/usePlantWords'
import { cx, dotted } from '@/utils/join'

/** A plant's tab under the compact header. */
export function PlantTabScreen({
  tab,
  children,
}: {
  tab: PlantTab
  children: ReactNode
}) {
  const report = useOpenPlant()
  const words = usePlantWords(report)
  return (
    <Screen>
      <Header
        title={report.plant.name}
        subtitle={dotted(words.phase, words.day)}
        action={<PlantMenu />}
      />
      <View className={cx(COLUMN, 'pb-3')}>
        <PlantTabBar current={tab} />
      </View>
      {children}
    </Screen>
  )
}
