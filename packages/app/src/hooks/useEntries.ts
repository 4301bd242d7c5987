import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { listEntries } from '@/services/entries/list-entries'
import { listGrowReadings } from '@/services/entries/list-grow-readings'

/** A plant's entries, newest first. */
export const useEntries = (plantId: string) => useRead(queryKeys.entries(plantId), listEntries(plantId))

export const useGrowReadings = (growId: string) =>
  useRead(queryKeys.growReadings(growId), listGrowReadings(growId))
