import { type Day, daysBetween } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import { digestFor, type PlantReport } from '../diary/plant-report'
import type { Outline } from '../diary/schema'
import type { Grow } from '../grow/schema'
import { isRunning } from '../plant/history'
import type { Plant } from '../plant/schema'

interface Thirst {
  /** Calendar days since the last watering or feeding. */
  readonly daysSince?: number
  /** Present from the day that water is due, on which it is 0. */
  readonly daysLate?: number
}

/** A plant that has an interval and no watering yet is due now. */
export function thirstOf(
  { plant, grow, digest }: Pick<PlantReport, 'plant' | 'grow' | 'digest'>,
  today: Day
): Thirst {
  if (!isRunning(plant)) return {}
  const interval = plant.waterEveryDays ?? grow.waterEveryDays
  const last = digest.lastWatering
  const daysSince = last && Math.max(0, daysBetween(dayOf(last.at), today))
  if (interval === undefined) return { daysSince }
  const daysLate = (daysSince ?? interval) - interval
  return daysLate < 0 ? { daysSince } : { daysSince, daysLate }
}

export interface DueWatering {
  readonly grow: Grow
  readonly plants: readonly Plant[]
  /** How long all of them have been due. */
  readonly daysLate: number
}

/** Each grow in which plants are due for water. */
export function dueWateringsOf(outline: Outline, today: Day): DueWatering[] {
  const running = outline.plants.filter(isRunning)
  return outline.grows.flatMap((grow) => {
    const due = running
      .filter(({ growId }) => growId === grow.id)
      .flatMap((plant) => {
        const digest = digestFor(outline, plant.id)
        const { daysLate } = thirstOf({ plant, grow, digest }, today)
        return daysLate === undefined ? [] : { plant, daysLate }
      })
    if (due.length === 0) return []
    return {
      grow,
      plants: due.map(({ plant }) => plant),
      daysLate: Math.min(...due.map(({ daysLate }) => daysLate)),
    }
  })
}
