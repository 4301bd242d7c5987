import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

const MINUTE_MS = 60_000

/**
 * Calls back at each full minute, and on return to the foreground, since timers
 * stand still while a device sleeps.
 */
export function useClockTick(onTick: (now: Date) => void) {
  const tell = useEffectEvent(() => onTick(new Date()))

  useEffect(() => {
    const wait = () => setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS))
    let timer = wait()
    function tick() {
      clearTimeout(timer)
      timer = wait()
      tell()
    }
    const subscription = AppState.addEventListener('change', tick)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [])
}
