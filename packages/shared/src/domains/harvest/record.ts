import { type Day, daysBetween } from '../calendar/day'
import type { Plant } from '../plant/schema'
import type { HarvestRecord } from './schema'

/** A record outlives a step back, but counts only while the plant is harvested. */
export const countedRecordOf = (plant: Plant) =>
  plant.harvestedAt ? plant.harvest : undefined

/** In the order in which they happen. */
export const RECORD_DATES = ['dryingFrom', 'curingFrom', 'curedOn'] as const

export const firstDateOf = (record: HarvestRecord | undefined) =>
  record?.dryingFrom ?? record?.curingFrom ?? record?.curedOn

export type HarvestStage =
  | { readonly name: 'drying'; readonly day: number }
  | { readonly name: 'curing'; readonly week: number }

/** What a harvest is going through today, if anything. */
export function harvestStageOf(
  plant: Plant,
  today: Day
): HarvestStage | undefined {
  const { dryingFrom, curingFrom, curedOn, dryG } = countedRecordOf(plant) ?? {}
  const daySince = (start: Day) => Math.max(1, daysBetween(start, today) + 1)
  if (curedOn) return undefined
  if (curingFrom)
    return { name: 'curing', week: Math.ceil(daySince(curingFrom) / 7) }
  // A dry weight ends drying, also for a grower who notes no curing.
  return dryingFrom && dryG === undefined
    ? { name: 'drying', day: daySince(dryingFrom) }
    : undefined
}
