import { PlantFromRoute } from '@/components/layout/FromRoute'
import { Tabs } from '@/components/layout/tabs/Tabs'
import { PLANT_TABS } from '@/components/plant/PlantTabBar'
import { PlantContext } from '@/contexts/PlantContext'

/** Each tab draws the tab bar itself, since on Overview it scrolls with the hero. */
export function PlantLayout() {
  return (
    <PlantFromRoute>
      {(report) => (
        <PlantContext value={report}>
          <Tabs names={PLANT_TABS} backBehavior="none" />
        </PlantContext>
      )}
    </PlantFromRoute>
  )
}
