import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useOpenPlant } from '@/contexts/PlantContext'

/**
 * How often the plant has gained entries on another screen. Undoing a deletion
 * only restores the count that this screen was left with.
 */
export function useAdditions() {
  const count = useOpenPlant().digest.entryCount
  const isFocused = useIsFocused()
  const [seen, setSeen] = useState({ count, isFocused, additions: 0 })
  if (count > seen.count)
    setSeen({ count, isFocused, additions: seen.additions + 1 })
  else if (isFocused !== seen.isFocused)
    setSeen({ ...seen, isFocused, count: isFocused ? seen.count : count })
  return seen.additions
}
