import { type Day, daysBetween } from '../calendar/day'
import { lastDayOf, startOfPhase } from '../plant/history'
import { expectedHarvestOf } from '../plant/outlook'
import { phaseAfter } from '../plant/phase-rules'
import { GrowingPhase, type Plant } from '../plant/schema'
import type { Range } from '../target/schema'

/** The stretches of a run that figures are given for. */
export const STRETCHES = [...GrowingPhase.literals, 'total'] as const
export type Stretch = (typeof STRETCHES)[number]

/** The days that passed from a stretch's start to its end, or to today. */
export function daysIn(plant: Plant, stretch: Stretch, today: Day) {
  const start = startOfPhase(plant, stretch === 'total' ? 'seedling' : stretch)
  const next = stretch === 'total' ? undefined : phaseAfter(stretch)
  const end = (next && startOfPhase(plant, next)) ?? lastDayOf(plant) ?? today
  return start === undefined ? undefined : Math.max(0, daysBetween(start, end))
}

/** The shortest and longest stretch. Plants cut short count only among themselves. */
export function dayRangeOf(
  plants: readonly Plant[],
  stretch: Stretch,
  today: Day
): Range | undefined {
  const whole = plants.filter((plant) => !plant.ended)
  const days = (whole.length > 0 ? whole : plants).flatMap(
    (plant) => daysIn(plant, stretch, today) ?? []
  )
  return days.length > 0
    ? { min: Math.min(...days), max: Math.max(...days) }
    : undefined
}

/** The harvest as planned from germination, beside the real one. */
export function harvestTimingOf(plant: Plant) {
  if (plant.ended) return undefined
  const planned = expectedHarvestOf({ ...plant, phaseChanges: [] })
  const actual = plant.harvestedAt
  return {
    planned,
    actual,
    daysLate: actual === undefined ? undefined : daysBetween(planned, actual),
  }
}
