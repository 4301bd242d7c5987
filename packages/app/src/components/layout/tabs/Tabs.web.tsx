import {
  createStandardRouterNavigator,
  type NavigatorContentProps,
  TabRouter,
  unstable_useReconcileTabHistory as useTabHistory,
} from 'expo-router'
import { View } from 'react-native'
import type { TabsProps } from '@/components/layout/tabs/tabs-props'

type Props = NavigatorContentProps<
  object,
  Record<string, never>,
  Pick<TabsProps, 'bar'>
>

function Scenes({ state, descriptors, bar }: Props) {
  useTabHistory()
  return (
    <View className="flex-1">
      {state.routes.map(({ key }, index) => (
        <View key={key} className={index === state.index ? 'flex-1' : 'hidden'}>
          {descriptors[key]?.render()}
        </View>
      ))}
      {bar?.(state.routes[state.index]?.name)}
    </View>
  )
}

const Navigator = createStandardRouterNavigator(Scenes, TabRouter)

/** Without the headers and animations of Expo's tabs, which slow a launch. */
export function Tabs({ names, ...props }: TabsProps) {
  return (
    <Navigator {...props}>
      {names.map((name) => (
        <Navigator.Screen key={name} name={name} />
      ))}
    </Navigator>
  )
}
