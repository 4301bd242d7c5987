import { Tabs } from 'expo-router/js-tabs'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { PLANT_TABS } from '@/components/plant/PlantTabBar'
import { PlantContext } from '@/contexts/PlantContext'

/** Each tab draws the tab bar itself, since on Overview it scrolls with the hero. */
export function PlantLayout() {
  return (
    <PlantFromRoute>
      {(report) => (
        <PlantContext value={report}>
          <Tabs
            backBehavior="none"
            tabBar={() => null}
            screenOptions={{ headerShown: false }}
          >
            {PLANT_TABS.map((name) => (
              <Tabs.Screen key={name} name={name} />
            ))}
          </Tabs>
        </PlantContext>
      )}
    </PlantFromRoute>
  )
}
