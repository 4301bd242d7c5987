import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { Photo } from '@/components/photo/Photo'
import { useWheel } from '@/components/photo/useWheel'
import {
  inFrame,
  type Point,
  type Size,
  type Zoom,
  zoomed,
} from '@/components/photo/zoom'

/** Worklets that get a one-finger drag while the picture is shown whole. */
export interface Swipe {
  onMove: (distance: number) => void
  onEnd: (velocity: number) => void
}

interface Props {
  name: string
  label: string
  zoom: SharedValue<Zoom>
  swipe?: Swipe
}

const DOUBLE_TAP_SCALE = 2.5
const UNKNOWN: Size = { width: 1, height: 1 }

/** Fills its parent. Pinch, wheel and double tap zoom it, and a drag pans it. */
export function ZoomablePhoto({ name, label, zoom, swipe }: Props) {
  const frame = useSharedValue(UNKNOWN)
  const picture = useSharedValue(UNKNOWN)
  const isSwiping = useSharedValue(false)

  const framed = (wanted: Zoom) => {
    'worklet'
    return inFrame(wanted, frame.get(), picture.get())
  }
  const zoomAt = (factor: number, { x, y }: Point) => {
    'worklet'
    const { width, height } = frame.get()
    const focus = { x: x - width / 2, y: y - height / 2 }
    zoom.set(framed(zoomed(framed(zoom.get()), factor, focus)))
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        'worklet'
        zoomAt(scaleChange, { x: focalX, y: focalY })
      },
    }),
    usePanGesture({
      averageTouches: true,
      onActivate: () => {
        'worklet'
        isSwiping.set(zoom.get().scale === 1)
      },
      onUpdate: ({ changeX, changeY, translationX, numberOfPointers }) => {
        'worklet'
        if (numberOfPointers > 1) isSwiping.set(false)
        swipe?.onMove(isSwiping.get() ? translationX : 0)
        const { scale, x, y } = framed(zoom.get())
        zoom.set(framed({ scale, x: x + changeX, y: y + changeY }))
      },
      onDeactivate: ({ velocityX }) => {
        'worklet'
        if (isSwiping.get()) swipe?.onEnd(velocityX)
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 24,
      onActivate: (tap) => {
        'worklet'
        zoomAt(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, tap)
      },
    })
  )

  const wheel = useWheel(zoomAt)
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = inFrame(zoom.get(), frame.get(), picture.get())
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={wheel}
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, placement]}>
          <Photo name={name} contentFit="contain" placeholder={null} />
          <Photo
            name={name}
            folder="photos"
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source: { width, height } }) =>
              picture.set({ width, height })
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
