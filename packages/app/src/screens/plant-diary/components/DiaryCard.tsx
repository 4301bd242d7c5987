import type { Entry } from '@fanleaf/shared/entry/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import { memo } from 'react'
import { EntryCard } from '@/components/timeline/EntryCard'
import { useOpenPlant } from '@/contexts/PlantContext'
import { openEntry } from '@/utils/entry-routes'

export const DiaryCard = memo(function DiaryCard({ entry }: { entry: Entry }) {
  const { plant, rangeOn } = useOpenPlant()
  return (
    <EntryCard
      entry={entry}
      rangeOn={rangeOn}
      onPress={isRunning(plant) ? () => openEntry(entry) : undefined}
    />
  )
})
