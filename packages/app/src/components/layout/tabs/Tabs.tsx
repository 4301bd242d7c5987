import { Tabs as Navigator } from 'expo-router/js-tabs'
import type { TabsProps } from '@/components/layout/tabs/tabs-props'

export function Tabs({ names, backBehavior, bar }: TabsProps) {
  return (
    <Navigator
      backBehavior={backBehavior}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => bar?.(state.routes[state.index]?.name)}
    >
      {names.map((name) => (
        <Navigator.Screen key={name} name={name} />
      ))}
    </Navigator>
  )
}
