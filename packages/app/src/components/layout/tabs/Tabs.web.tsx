import {
  createStandardRouterNavigator,
  type NavigatorContentProps,
  TabRouter,
  unstable_useReconcileTabHistory as useTabHistory,
} from 'expo-router'
import { View } from 'react-native'
import { inScene, Scenes } from '@/components/layout/Scene'
import type { TabsProps } from '@/components/layout/tabs/tabs-props'

type Props = NavigatorContentProps<
  object,
  Record<string, never>,
  Pick<TabsProps, 'bar'>
>

function TabScenes({ state, descriptors, bar }: Props) {
  useTabHistory()
  return (
    <View className="flex-1">
      <Scenes state={state} descriptors={descriptors} />
      {bar?.(state.routes[state.index]?.name)}
    </View>
  )
}

const Navigator = createStandardRouterNavigator(TabScenes, TabRouter)

/** Expo's tabs would take those out of sight out of a browser's layout. */
export function Tabs({ names, ...props }: TabsProps) {
  return (
    <Navigator {...props} screenLayout={inScene}>
      {names.map((name) => (
        <Navigator.Screen key={name} name={name} />
      ))}
    </Navigator>
  )
}
