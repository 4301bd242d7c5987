import { type Day, daysBetween } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import type { Entry } from '../entry/schema'
import { lastDayOf, startOfPhase } from '../plant/history'
import type { Plant } from '../plant/schema'
import { METRICS, type Metric } from '../reading/metrics'
import { SENSOR_METRICS } from '../sensor/summary'
import type { Run } from './run'
import { youngestFirst } from './strain-results'

/** The phase whose start is day 1 for both plants. */
export const ALIGNMENTS = ['seedling', 'flowering'] as const
export type Alignment = (typeof ALIGNMENTS)[number]

export interface DayValue {
  readonly day: number
  readonly value: number
}

export interface DayPhoto {
  readonly day: number
  readonly entry: Entry
}

/** The plants to compare one with: its own strain first, then the youngest. */
export function rivalsOf(plant: Plant, plants: readonly Plant[]) {
  const isKin = ({ strainName }: Plant) =>
    strainName !== undefined && strainName === plant.strainName
  return plants
    .filter(({ id }) => id !== plant.id)
    .sort((a, b) => +isKin(b) - +isKin(a) || youngestFirst(a, b))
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
  for (const { hours } of sensed ? sensors : []) {
    for (const hour of hours) {
      const spread = sensed && hour[sensed]
      if (spread) add(hours, dayOf(hour.at), spread.mean, spread.count)
    }
  }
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
  const numbers = new Map<Day, number>()
  const numberOf = (day: Day) => {
    const number = numbers.get(day) ?? daysBetween(start, day) + 1
    numbers.set(day, number)
    return number
  }
  const onAxis = <T extends { day: number }>(items: T[]) =>
    items.filter(({ day }) => day >= 1).sort((a, b) => a.day - b.day)

  return {
    plant,
    lastDay: Math.max(1, numberOf(lastDayOf(plant) ?? today)),
    curveOf: (metric: Metric): DayValue[] =>
      onAxis(
        [...dailyMeansOf(run, metric)].map(([day, { sum, count }]) => ({
          day: numberOf(day),
          value: sum / count,
        }))
      ),
    photos: onAxis(
      entries
        .filter((entry) => entry.photoUri)
        .map((entry): DayPhoto => ({ day: numberOf(dayOf(entry.at)), entry }))
    ),
  }
}

export type AlignedRun = ReturnType<typeof aligned>

/** Of two equally near, the earlier. */
export const photoNearest = (photos: readonly DayPhoto[], day: number) =>
  photos.reduce<DayPhoto | undefined>(
    (best, photo) =>
      best && Math.abs(best.day - day) <= Math.abs(photo.day - day)
        ? best
        : photo,
    undefined
  )
