import type { Curve, Place } from '@fanleaf/shared/chart/curve'
import { markAt, nearestTo } from '@fanleaf/shared/chart/nearest'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import type { Selection } from '@/components/chart/useSelection'

/** How far a finger moves before its direction decides between reading and scrolling. */
const SLOP = 8

interface Props {
  label: string
  valueText: string
  curves: readonly Curve[]
  selection: Selection
  onOpen: (() => void) | undefined
}

/** Lies over a plot, and chooses a point by finger, mouse, keys or screen reader. */
export function Scrubber({
  label,
  valueText,
  curves,
  selection,
  onOpen,
}: Props) {
  const { count, position, isShown, numberOf, select, clear } = selection

  function follow({ x, y }: Place) {
    const hit = nearestTo(curves, x, y)
    if (hit) select(numberOf(hit))
  }

  function tap({ x, y }: Place) {
    const hit = markAt(curves, x, y)
    if (isShown && hit && numberOf(hit) === position) onOpen?.()
    else follow({ x, y })
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-SLOP, SLOP],
      failOffsetY: [-SLOP, SLOP],
      onUpdate: (event) => follow(event),
    }),
    useTapGesture({
      runOnJS: true,
      maxDistance: SLOP,
      onActivate: (event) => tap(event),
    })
  )

  const step = (by: number) => () => select(position + by)
  const page = Math.ceil(count / 10)
  const activate = isShown ? onOpen : step(0)
  /** By the name of a screen reader's action, or of a key. */
  const commands: Record<string, (() => void) | undefined> = {
    increment: step(1),
    decrement: step(-1),
    activate,
    ArrowRight: step(1),
    ArrowUp: step(1),
    ArrowLeft: step(-1),
    ArrowDown: step(-1),
    PageUp: step(page),
    PageDown: step(-page),
    Home: step(-count),
    End: step(count),
    Enter: activate,
    Escape: clear,
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={position + 1}
        aria-valuetext={valueText}
        accessibilityActions={[
          { name: 'increment' },
          { name: 'decrement' },
          { name: 'activate' },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          commands[nativeEvent.actionName]?.()
        }
        onKeyDown={(event) => {
          const command = commands[event.nativeEvent.key]
          if (!command) return
          event.preventDefault()
          command()
        }}
        onPointerMove={({ nativeEvent: { pointerType, offsetX, offsetY } }) => {
          if (pointerType === 'mouse') follow({ x: offsetX, y: offsetY })
        }}
        // Lets a browser scroll. The detector's own `touchAction` doesn't hold.
        className="web:!touch-pan-y flex-1"
      />
    </GestureDetector>
  )
}
