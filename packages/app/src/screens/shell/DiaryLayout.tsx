import { Stack } from 'expo-router'
import { Platform } from 'react-native'
import { inScene } from '@/components/layout/Scene'
import { useReducedMotion } from '@/theme/MotionContext'

// In a browser only a transparent screen leaves those under it in the layout.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card'

export function DiaryLayout() {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        presentation,
        // From iOS 26 a drag over a chart or photo could also swipe back.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={inScene}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  )
}
