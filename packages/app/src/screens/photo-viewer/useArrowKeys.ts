import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

/** In a browser, steps back and forth with the arrow keys. */
export function useArrowKeys(onStep: (by: number) => void, isOn: boolean) {
  const step = useEffectEvent(onStep)

  useEffect(() => {
    if (Platform.OS !== 'web' || !isOn) return
    const onKey = ({ key, altKey, metaKey }: KeyboardEvent) => {
      if (altKey || metaKey) return
      if (key === 'ArrowLeft') step(-1)
      if (key === 'ArrowRight') step(1)
    }
    document.addEventListener('keydown', onKey)
    return () => document.removeEventListener('keydown', onKey)
  }, [isOn])
}
