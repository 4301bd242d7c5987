import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useRun } from '@/contexts/ServicesContext'
import { useOutline } from '@/hooks/useOutline'
import { keepCopies } from '@/services/recovery/keep-copies'

const IDLE_MS = 5000

/** After a launch or a change, takes a snapshot once the app is idle or left. */
export function SnapshotKeeper() {
  const run = useRun()
  const outline = useOutline()

  useEffect(() => {
    let isDue = outline.settings.ageConfirmedAt !== undefined
    const keep = () => {
      if (isDue) void run(keepCopies)
      isDue = false
    }
    const timer = setTimeout(keep, IDLE_MS)
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') keep()
    })
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [run, outline])

  return null
}
