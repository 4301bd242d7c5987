import { dayOf } from '../calendar/moment'
import type { Entry } from '../entry/schema'
import type { Plant } from '../plant/schema'
import type { GrowLog, SensorLog } from '../sensor/merge'
import { standsIn } from '../sensor/stay'
import type { RangeOn } from '../target/lookup'

/** One plant's life so far, with all that was recorded of it. */
export interface Run {
  readonly plant: Plant
  readonly rangeOn: RangeOn
  /** Newest first. */
  readonly entries: readonly Entry[]
  readonly sensors: readonly SensorLog[]
}

/** What sensors logged beside a plant, in each grow that it stood in. */
export const sensorsBeside = (
  plant: Plant,
  logs: readonly GrowLog[]
): SensorLog[] =>
  logs
    .map(({ growId, sensor, hours }) => ({
      sensor,
      hours: hours.filter(({ at }) => standsIn(plant, growId, dayOf(at))),
    }))
    .filter(({ hours }) => hours.length > 0)
