import { type ComponentRef, useEffect, useEffectEvent, useRef } from 'react'
import { Platform, type View } from 'react-native'
import type { Point } from '@/components/photo/zoom'

/** In a browser, turns the wheel over a view into zoom factors. */
export function useWheel(onZoom: (factor: number, at: Point) => void) {
  const ref = useRef<ComponentRef<typeof View>>(null)
  const zoom = useEffectEvent(onZoom)

  useEffect(() => {
    const element: unknown = ref.current
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return
    const onWheel = (event: WheelEvent) => {
      event.preventDefault()
      const { left, top } = element.getBoundingClientRect()
      // A trackpad's pinch arrives as small steps with Ctrl held.
      zoom(Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400)), {
        x: event.clientX - left,
        y: event.clientY - top,
      })
    }
    element.addEventListener('wheel', onWheel, { passive: false })
    return () => element.removeEventListener('wheel', onWheel)
  }, [])

  return ref
}
