import type { Day } from '../calendar/day'
import { dayOf, instantOf, type Moment } from '../calendar/moment'
import type { LatestReading } from '../entry/digest'
import type { Plant } from '../plant/schema'
import type { Metric } from '../reading/metrics'
import type { SensorImport } from './schema'
import { standsIn } from './stay'
import { SENSOR_METRICS } from './summary'

export interface SourcedReading extends LatestReading {
  /** Set where the value is this sensor's mean over the 24 hours up to `at`. */
  readonly sensor?: string
}

type Readings = Partial<Record<Metric, SourcedReading>>

/** Whether an import's last 24 hours were measured beside the plant. */
function speaksOf(plant: Plant, source: SensorImport, today: Day) {
  if (source.growId !== plant.growId || source.isElsewhere) return false
  const wasThere = (moment: Moment) =>
    dayOf(moment) <= today && standsIn(plant, source.growId, dayOf(moment))
  return wasThere(source.recent.first) && wasThere(source.recent.last)
}

const furthestFirst = (a: SensorImport, b: SensorImport) =>
  instantOf(b.last) - instantOf(a.last) ||
  b.recent.rows - a.recent.rows ||
  instantOf(b.createdAt) - instantOf(a.createdAt)

/** Per metric, the newer of the typed reading and a sensor's last 24-hour mean. */
export function latestReadings(
  typed: Readings,
  imports: readonly SensorImport[],
  plant: Plant,
  today: Day
): Readings {
  const latest = { ...typed }
  const sources = imports.filter((source) => speaksOf(plant, source, today))
  for (const { sensor, recent, leafOffsetC } of sources.sort(furthestFirst))
    for (const metric of SENSOR_METRICS) {
      const spread = recent[metric]
      const known = latest[metric]
      if (!spread || (known && instantOf(known.at) >= instantOf(recent.last)))
        continue
      latest[metric] = {
        sensor,
        value: spread.mean,
        at: recent.last,
        leafOffsetC: metric === 'vpd' ? leafOffsetC : undefined,
      }
    }
  return latest
}
