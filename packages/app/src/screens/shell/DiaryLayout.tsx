import { Stack, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { useReducedMotion } from '@/theme/MotionContext'
import { cx } from '@/utils/join'

// In a browser the stack takes a covered screen out of the layout, and its lists
// lose their place. Under a transparent screen it stays, and Scene hides it.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card'

function Scene({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused()
  return (
    <View
      className={cx(
        'flex-1',
        isCovered && 'web:invisible web:[content-visibility:hidden]'
      )}
    >
      {children}
    </View>
  )
}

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
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  )
}
