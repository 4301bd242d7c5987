import type { Entry, EntryType } from '@fanleaf/shared/entry/schema'
import { router } from 'expo-router'

export type NewEntryParams = {
  growId: string
  /** Without it, the entry starts out for all of the grow's running plants. */
  plantId?: string
  type?: EntryType
  /** The ids, joined by commas, of plants to water as they last were. */
  repeat?: string
}

export const openNewEntry = (params: NewEntryParams) =>
  router.navigate({ pathname: '/grow/[growId]/new-entry', params })

export const openRepeat = (growId: string, plantIds: readonly string[]) =>
  openNewEntry({ growId, repeat: plantIds.join() })

export const openEntry = ({ plantId, id }: Pick<Entry, 'plantId' | 'id'>) =>
  router.navigate(`/entry/${plantId}/${id}`)
