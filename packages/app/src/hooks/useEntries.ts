import type { DiaryFilter } from '@fanleaf/shared/entry/types'
import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { listEntries } from '@/services/entries/list-entries'
import { listGrowReadings } from '@/services/entries/list-grow-readings'
import { listRecentEntries } from '@/services/entries/list-recent-entries'

/** A plant's entries, newest first. They stay up while another filter loads. */
export const useEntries = (plantId: string, filter: DiaryFilter = 'all') =>
  useRead(queryKeys.entries(plantId, filter), listEntries(plantId, filter), {
    placeholderData: (entries, query) =>
      query?.queryKey.includes(plantId) ? entries : undefined,
  })

export const useGrowReadings = (growId: string) =>
  useRead(queryKeys.growReadings(growId), listGrowReadings(growId))

/** For suggestions, which a form does without until they have loaded. */
export const useRecentEntries = (growId: string) =>
  useRead(queryKeys.recentEntries(growId), listRecentEntries(growId)).data ?? []
