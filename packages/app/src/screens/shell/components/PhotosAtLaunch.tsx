import { useEffect, useState } from 'react'
import { useRun } from '@/contexts/ServicesContext'
import { useOutline } from '@/hooks/useOutline'
import { findInterruptedPick } from '@/services/photos/find-interrupted-pick'
import { sweepPhotos } from '@/services/photos/sweep-photos'
import { openNewEntry } from '@/utils/entry-routes'

/** By then the first screen is drawn and the app is idle. */
const SWEEP_DELAY_MS = 3000

/** Reopens a photo form that Android ended, and sweeps what a killed app left. */
export function PhotosAtLaunch() {
  const run = useRun()
  const [wasEmpty] = useState(!useOutline().settings.ageConfirmedAt)

  useEffect(() => {
    if (wasEmpty) return
    void run(findInterruptedPick).then((parked) => {
      if (!parked) return
      const { growId, plantId } = parked
      openNewEntry({ growId, plantId, type: 'photo' })
    })
    const timer = setTimeout(() => void run(sweepPhotos), SWEEP_DELAY_MS)
    return () => clearTimeout(timer)
  }, [run, wasEmpty])

  return null
}
