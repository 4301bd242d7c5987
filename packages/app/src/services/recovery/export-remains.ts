import * as Effect from 'effect/Effect'
import { sendAsJson } from '@/services/backup/export-json'
import { readRemains } from '@/services/recovery/read-remains'

/** Sends what is left of a diary that won't load, as a backup that restores. */
export const exportRemains = (ownerName: string) =>
  Effect.flatMap(readRemains(ownerName), sendAsJson)
