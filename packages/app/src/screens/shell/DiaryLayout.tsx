import { Stack } from 'expo-router'
import { useReducedMotion } from '@/theme/MotionContext'

export function DiaryLayout() {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <Stack screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  )
}
