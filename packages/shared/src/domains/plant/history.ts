import { type Day, daysBetween } from '../calendar/day'
import type { Medium } from '../grow/schema'
import type { GrowingPhase, Phase, Plant } from './schema'

export const growDayOn = (plant: Pick<Plant, 'germinationDate'>, day: Day) =>
  daysBetween(plant.germinationDate, day) + 1

/** The day a plant was harvested or ended early. A running plant has none. */
export const lastDayOf = (plant: Plant) =>
  plant.harvestedAt ?? plant.ended?.date

export const isRunning = (plant: Plant) => lastDayOf(plant) === undefined

export const startOfPhase = (
  plant: Pick<Plant, 'germinationDate' | 'phaseChanges'>,
  phase: Phase
) =>
  phase === 'seedling'
    ? plant.germinationDate
    : plant.phaseChanges.find((change) => change.phase === phase)?.date

export const currentPhaseSince = (plant: Plant) =>
  plant.phaseChanges.at(-1)?.date ?? plant.germinationDate

/** The phase whose targets judge a day. Harvest day still counts as flowering. */
export function phaseOn(plant: Plant, day: Day): GrowingPhase {
  let current: GrowingPhase = 'seedling'
  for (const { phase, date } of plant.phaseChanges) {
    if (date <= day && phase !== 'harvested') current = phase
  }
  return current
}

/** Where a plant stood on a day, if it has moved since. A move counts from its day's start. */
export const formerPlaceOn = (plant: Plant, day: Day) =>
  plant.moves?.find((move) => day < move.date)

export const growIdOn = (plant: Plant, day: Day) =>
  formerPlaceOn(plant, day)?.fromGrowId ?? plant.growId

export const hasStoodIn = ({ growId, moves = [] }: Plant, id: string) =>
  growId === id || moves.some(({ fromGrowId }) => fromGrowId === id)

export const mediumOn = (plant: Plant, present: Medium, day: Day) =>
  formerPlaceOn(plant, day)?.fromMedium ?? present
