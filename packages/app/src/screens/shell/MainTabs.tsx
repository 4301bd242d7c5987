import { Tabs } from 'expo-router/js-tabs'
import { MAIN_TABS, MainTabBar } from '@/screens/shell/components/MainTabBar'

export function MainTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => (
        <MainTabBar current={state.routes[state.index]?.name} />
      )}
    >
      {MAIN_TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
