import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { usePhotoWords } from '@/components/photo/usePhotoWords'
import { type Swipe, ZoomablePhoto } from '@/components/photo/ZoomablePhoto'
import { WHOLE, type Zoom } from '@/components/photo/zoom'
import { useReducedMotion } from '@/theme/MotionContext'

interface Props {
  plant: Plant
  photos: readonly PhotoEntry[]
  index: number
  zoom: SharedValue<Zoom>
  onStep: (by: number) => void
}

const GAP = 16
/** A swipe turns the page if it would pass this share of it... */
const TURNING_SHARE = 0.3
/** ...when it went on for this many seconds. */
const COASTING = 0.15

/** The photo on show, with a neighbour waiting at either side. */
export function Pager({ plant, photos, index, zoom, onStep }: Props) {
  const stride = useWindowDimensions().width + GAP
  const duration = useReducedMotion() ? 0 : 200
  const position = useSharedValue(index)
  const whole = useSharedValue(WHOLE)
  const last = photos.length - 1

  useEffect(() => {
    position.set(withTiming(index, { duration }))
  }, [position, index, duration])

  const swipe: Swipe = {
    onMove: (distance) => {
      'worklet'
      position.set(Math.min(last, Math.max(0, index - distance / stride)))
    },
    onEnd: (velocity) => {
      'worklet'
      const reach = position.get() - index - (velocity * COASTING) / stride
      const by = Math.abs(reach) > TURNING_SHARE ? Math.sign(reach) : 0
      const next = Math.min(last, Math.max(0, index + by))
      position.set(withTiming(next, { duration }))
      if (next !== index) scheduleOnRN(onStep, by)
    },
  }

  return (
    <View className="flex-1 overflow-hidden">
      {[index - 1, index, index + 1].map((at) => {
        const photo = photos[at]
        return (
          photo && (
            <Page
              key={photo.id}
              {...{ plant, photo, at, position, stride, swipe }}
              isShown={at === index}
              zoom={at === index ? zoom : whole}
            />
          )
        )
      })}
    </View>
  )
}

interface PageProps extends Pick<Props, 'plant' | 'zoom'> {
  photo: PhotoEntry
  at: number
  position: SharedValue<number>
  stride: number
  isShown: boolean
  swipe: Swipe
}

function Page({
  plant,
  photo,
  at,
  position,
  stride,
  isShown,
  ...gestures
}: PageProps) {
  const { label } = usePhotoWords(plant, photo)
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: (at - position.get()) * stride }],
  }))
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, offset]}
    >
      <ZoomablePhoto name={photo.photoUri} label={label} {...gestures} />
    </Animated.View>
  )
}
