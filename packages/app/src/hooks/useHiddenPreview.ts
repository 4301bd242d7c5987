import { useEffect } from 'react'
import { useRun } from '@/contexts/ServicesContext'
import { hidePreview } from '@/services/lock/hide-preview'

/** Keeps the diary out of the app switcher's preview. */
export function useHiddenPreview(isHidden: boolean) {
  const run = useRun()
  useEffect(() => {
    if (!isHidden) return undefined
    void run(hidePreview(true))
    return () => void run(hidePreview(false))
  }, [isHidden, run])
}
