import { dayOf } from '../calendar/moment'
import type { PlantReport } from '../diary/plant-report'
import type { Entry } from '../entry/schema'
import { growIdOn } from '../plant/history'
import type { Plant } from '../plant/schema'
import { METRICS, type Metric } from '../reading/metrics'
import type { GrowLog } from '../sensor/merge'
import type { SensorImport } from '../sensor/schema'
import { SENSOR_METRICS } from '../sensor/summary'
import type { Units } from '../units/schema'
import { bandOf, type Period } from './period'
import {
  entryPoints,
  hourPoints,
  judgeBy,
  type ReadingPoint,
  type Stats,
  statsOf,
} from './points'
import { HOUR, placed, xOfMoment } from './position'

export interface PlantRecords {
  /** Newest first. */
  readonly entries: readonly Entry[]
  /** Of every grow that the plant has stood in. */
  readonly logs: readonly GrowLog[]
}

/** The entries of a period, and the hours logged where the plant stood at the time. */
export const recordsIn = (
  { entries, logs }: PlantRecords,
  plant: Plant,
  period: Period
) => ({
  period,
  entries: placed([...entries].reverse(), period),
  logs: logs.map(({ hours, ...source }) => ({
    source,
    hours: placed(hours, period).filter(
      ({ record }) => growIdOn(plant, dayOf(record.at)) === source.growId
    ),
  })),
})
export type PeriodRecords = ReturnType<typeof recordsIn>

export interface Track {
  readonly source: 'typed' | 'runoff' | Omit<GrowLog, 'hours'>
  readonly points: readonly ReadingPoint[]
  readonly stats: Stats
}

/** A metric's target band, and a track for each source that has readings. */
export function plantChartOf(
  report: PlantReport,
  { period, entries, logs }: PeriodRecords,
  metric: Metric,
  units: Units
) {
  const { field, runoffField } = METRICS[metric]
  const band = bandOf(report, metric, period)
  const judge = judgeBy(band, metric, units)
  const tracks: Track[] = []
  const add = (source: Track['source'], points: ReadingPoint[]) => {
    if (points.length > 0)
      tracks.push({ source, points, stats: statsOf(points) })
  }

  add('typed', entryPoints(entries, field, judge))
  if (runoffField) add('runoff', entryPoints(entries, runoffField))
  const sensed = SENSOR_METRICS.find((one) => one === metric)
  if (sensed)
    for (const { source, hours } of logs)
      add(
        source,
        hourPoints(hours, sensed, source.isElsewhere ? undefined : judge)
      )
  return { band, tracks }
}

/** The leaf offsets that the tracks of a VPD chart were computed with. */
export function leafOffsetsIn(
  tracks: readonly Track[],
  imports: readonly SensorImport[]
) {
  const offsets = new Set<number>()
  for (const { source, points } of tracks) {
    if (typeof source === 'string') {
      for (const { entry } of points)
        if (entry?.leafOffsetC) offsets.add(entry.leafOffsetC)
      continue
    }
    for (const { growId, sensor, first, last, leafOffsetC } of imports) {
      if (growId !== source.growId || sensor !== source.sensor) continue
      const from = xOfMoment(first) - HOUR
      const to = xOfMoment(last)
      if (leafOffsetC && points.some(({ x }) => x > from && x <= to))
        offsets.add(leafOffsetC)
    }
  }
  return [...offsets]
}
