import { instantOf } from '../calendar/moment'
import type { SensorHour, SensorImport } from './schema'
import { combined, type HourSummary, type Summary } from './summary'

export interface SensorLog {
  readonly sensor: string
  /** Oldest first, one per clock hour. */
  readonly hours: readonly HourSummary[]
}

export interface GrowLog extends SensorLog {
  readonly growId: string
  /** The plants' targets don't apply to it. */
  readonly isElsewhere?: boolean
}

const valuesIn = ({ temp, rh }: Summary) =>
  (temp?.count ?? 0) + (rh?.count ?? 0)

const overlap = (a: Summary, b: Summary) =>
  instantOf(a.first) <= instantOf(b.last) &&
  instantOf(b.first) <= instantOf(a.last)

interface Rival {
  readonly hour: HourSummary
  readonly source: SensorImport
}

/** Of two equally full hours, the later import has the present leaf offset. */
const fullerFirst = (a: Rival, b: Rival) =>
  b.hour.rows - a.hour.rows ||
  valuesIn(b.hour) - valuesIn(a.hour) ||
  instantOf(b.source.createdAt) - instantOf(a.source.createdAt) ||
  (a.source.id < b.source.id ? -1 : 1)

function settled(rivals: Rival[]): HourSummary {
  const kept: HourSummary[] = []
  for (const { hour } of rivals.sort(fullerFirst))
    if (!kept.some((other) => overlap(hour, other))) kept.push(hour)
  return kept.reduce((a, b) => ({ at: a.at, ...combined(a, b) }))
}

/**
 * One log per sensor name among a grow's imports, the sensor with the newest
 * row first. Within an hour, disjoint spans combine and otherwise the fuller
 * wins, so no row counts twice.
 */
export function sensorLogs(
  imports: readonly SensorImport[],
  hours: readonly SensorHour[]
): SensorLog[] {
  const sources = new Map(imports.map((source) => [source.id, source]))
  const sensors = new Map(
    [...imports]
      .sort((a, b) => instantOf(b.last) - instantOf(a.last))
      .map(({ sensor }) => [sensor, new Map<number, Rival[]>()])
  )
  for (const { importId, ...hour } of hours) {
    const source = sources.get(importId)
    const slots = source && sensors.get(source.sensor)
    if (!slots) continue
    const at = instantOf(hour.at)
    slots.set(at, [...(slots.get(at) ?? []), { hour, source }])
  }
  return [...sensors].map(([sensor, slots]) => ({
    sensor,
    hours: [...slots]
      .sort((a, b) => a[0] - b[0])
      .map(([, rivals]) => settled(rivals)),
  }))
}
