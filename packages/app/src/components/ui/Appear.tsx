import { type ReactNode, useEffect, useState } from 'react'
import { Animated, Easing, Platform, View } from 'react-native'
import { useReducedMotion } from '@/theme/MotionContext'

interface Props {
  /** How many points it slides up while fading in. */
  rise?: number
  className?: string
  children: ReactNode
}

export function Appear({ rise = 0, className, children }: Props) {
  const isReduced = useReducedMotion()
  const [opacity] = useState(() => new Animated.Value(isReduced ? 1 : 0))

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    })
    fade.start()
    return fade.stop
  }, [opacity])

  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [rise, 0],
  })
  return (
    <View className={className}>
      <Animated.View
        style={{
          flexGrow: 1,
          flexShrink: 1,
          opacity,
          transform: [{ translateY }],
        }}
      >
        {children}
      </Animated.View>
    </View>
  )
}
