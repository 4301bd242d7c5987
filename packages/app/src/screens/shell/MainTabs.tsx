import { Tabs } from '@/components/layout/tabs/Tabs'
import { MAIN_TABS, MainTabBar } from '@/screens/shell/components/MainTabBar'

const NAMES = MAIN_TABS.map(({ name }) => name)

export function MainTabs() {
  return (
    <Tabs names={NAMES} bar={(current) => <MainTabBar current={current} />} />
  )
}
