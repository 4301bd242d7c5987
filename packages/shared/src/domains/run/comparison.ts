import { compareDays, type Day } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import { xOfDay } from '../chart/position'
import type { ChartPoint } from '../chart/series'
import { type PhotoEntry, photosOf } from '../photo/entry'
import { lastDayOf, startOfPhase } from '../plant/history'
import type { Plant } from '../plant/schema'
import { METRICS, type Metric } from '../reading/metrics'
import { SENSOR_METRICS } from '../sensor/summary'
import type { Run } from './run'

/** The phase whose start is day 1 for both plants. */
export const ALIGNMENTS = ['seedling', 'flowering'] as const
export type Alignment = (typeof ALIGNMENTS)[number]

/** The plants to compare one with: its own strain first, then the youngest. */
export function rivalsOf(plant: Plant, plants: readonly Plant[]) {
  const isKin = ({ strainName }: Plant) =>
    strainName !== undefined && strainName === plant.strainName
  return plants
    .filter(({ id }) => id !== plant.id)
    .sort(
      (a, b) =>
        +isKin(b) - +isKin(a) ||
        compareDays(b.germinationDate, a.germinationDate)
    )
}

/** A day's mean comes from the first sensor that logged it, else from the diary. */
function dailyMeansOf({ entries, sensors }: Run, metric: Metric) {
  const days = new Map<Day, { source: object; sum: number; count: number }>()
  const add = (source: object, day: Day, mean: number, count: number) => {
    const known = days.get(day) ?? { source, sum: 0, count: 0 }
    if (known.source !== source) return
    known.sum += mean * count
    known.count += count
    days.set(day, known)
  }

  const sensed = SENSOR_METRICS.find((name) => name === metric)
  if (sensed)
    for (const { hours } of sensors)
      for (const { at, [sensed]: spread } of hours)
        if (spread) add(hours, dayOf(at), spread.mean, spread.count)
  for (const entry of entries) {
    const value = entry[METRICS[metric].field]
    if (value !== undefined) add(entries, dayOf(entry.at), value, 1)
  }
  return days
}

/** A run on an axis of days that starts at 1. What came before is left out. */
export function aligned(run: Run, alignment: Alignment, today: Day) {
  const { plant, entries } = run
  const start = startOfPhase(plant, alignment) ?? plant.germinationDate
  const dayZero = xOfDay(start) - 1
  const numberOf = (day: Day) => xOfDay(day) - dayZero

  return {
    plant,
    lastDay: Math.max(1, numberOf(lastDayOf(plant) ?? today)),
    curveOf: (metric: Metric): ChartPoint[] =>
      [...dailyMeansOf(run, metric)]
        .filter(([day]) => day >= start)
        .map(([day, { sum, count }]) => ({ x: numberOf(day), y: sum / count }))
        .sort((a, b) => a.x - b.x),
    /** Oldest first. */
    photos: photosOf(entries).filter(({ at }) => dayOf(at) >= start),
    dayOfPhoto: ({ at }: PhotoEntry) => numberOf(dayOf(at)),
  }
}

export type AlignedRun = ReturnType<typeof aligned>

/** Of two equally near, the earlier. */
export function photoNearest({ photos, dayOfPhoto }: AlignedRun, day: number) {
  const gaps = photos.map((photo) => Math.abs(dayOfPhoto(photo) - day))
  return photos[gaps.indexOf(Math.min(...gaps))]
}
