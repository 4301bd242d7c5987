import type { Day } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import { growIdOn, hasStoodIn, lastDayOf } from '../plant/history'
import type { Plant } from '../plant/schema'
import type { SensorImport } from './schema'
import type { HourSummary } from './summary'

/** Whether a plant was alive and in that grow on a day. */
export const standsIn = (plant: Plant, growId: string, day: Day) =>
  plant.germinationDate <= day &&
  day <= (lastDayOf(plant) ?? day) &&
  growIdOn(plant, day) === growId

/** Whether an import may hold hours from a plant's time in its grow. */
export const touchesLifeOf = (
  plant: Plant,
  { growId, first, last }: SensorImport
) =>
  hasStoodIn(plant, growId) &&
  dayOf(last) >= plant.germinationDate &&
  dayOf(first) <= (lastDayOf(plant) ?? dayOf(last))

/** Whether any of a grow's sensor hours reach a plant's charts. */
export const meetsAPlant = (
  hours: readonly HourSummary[],
  growId: string,
  plants: readonly Plant[]
) =>
  plants.some(
    (plant) =>
      hasStoodIn(plant, growId) &&
      hours.some(({ at }) => standsIn(plant, growId, dayOf(at)))
  )
