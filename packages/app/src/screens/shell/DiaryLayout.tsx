import { Stack } from 'expo-router'
import type { ComponentProps } from 'react'
import { Platform } from 'react-native'
import { inScene, Scenes } from '@/components/layout/Scene'
import { useReducedMotion } from '@/theme/MotionContext'

// In a browser Expo's own view slows the launch with frames for headers, and
// takes the screens under the top one out of the layout.
const layout: ComponentProps<typeof Stack>['layout'] = Platform.select({
  web: (stack) => <Scenes {...stack} />,
})

export function DiaryLayout() {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        // From iOS 26 a drag over a chart or photo could also swipe back.
        fullScreenGestureEnabled: false,
      }}
      layout={layout}
      screenLayout={inScene}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  )
}
