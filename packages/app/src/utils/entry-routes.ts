import type { Entry, EntryType } from '@fanleaf/shared/entry/schema'
import { router } from 'expo-router'

export type NewEntryParams = {
  growId: string
  /** Without it, the entry starts out for all of the grow's running plants. */
  plantId?: string
  type?: EntryType
}

export const openNewEntry = (params: NewEntryParams) =>
  router.navigate({ pathname: '/grow/[growId]/new-entry', params })

export const openEntry = ({ plantId, id }: Pick<Entry, 'plantId' | 'id'>) =>
  router.navigate(`/entry/${plantId}/${id}`)
