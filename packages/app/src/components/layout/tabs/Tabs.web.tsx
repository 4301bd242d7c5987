import {
  createStandardRouterNavigator,
  type NavigatorContentProps,
  TabRouter,
  unstable_useReconcileTabHistory as useTabHistory,
} from 'expo-router'
import { Fragment } from 'react'
import { View } from 'react-native'
import { inScene } from '@/components/layout/Scene'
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
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
      {bar?.(state.routes[state.index]?.name)}
    </View>
  )
}

const Navigator = createStandardRouterNavigator(Scenes, TabRouter)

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
