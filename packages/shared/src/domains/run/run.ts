import { dayOf } from '../calendar/moment'
import type { Entry } from '../entry/schema'
import { growIdOn, lastDayOf } from '../plant/history'
import type { Plant } from '../plant/schema'
import type { SensorLog } from '../sensor/merge'
import type { HourSummary } from '../sensor/summary'
import type { RangeOn } from '../target/lookup'

/** One plant's life so far, with all that was recorded of it. */
export interface Run {
  readonly plant: Plant
  readonly rangeOn: RangeOn
  /** Newest first. */
  readonly entries: readonly Entry[]
  readonly sensors: readonly SensorLog[]
}

/** Whether a plant was growing in that grow when its sensor logged the hour. */
function wasBeside(plant: Plant, growId: string, { at }: HourSummary) {
  const day = dayOf(at)
  return (
    day >= plant.germinationDate &&
    day <= (lastDayOf(plant) ?? day) &&
    growIdOn(plant, day) === growId
  )
}

/** What sensors logged beside a plant, in each grow that it stood in. */
export const sensorsBeside = (
  plant: Plant,
  logsByGrow: ReadonlyMap<string, readonly SensorLog[]>
): SensorLog[] =>
  [...logsByGrow]
    .flatMap(([growId, logs]) =>
      logs.map(({ sensor, hours }) => ({
        sensor,
        hours: hours.filter((hour) => wasBeside(plant, growId, hour)),
      }))
    )
    .filter(({ hours }) => hours.length > 0)
