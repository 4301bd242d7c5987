import type { Moment } from '../calendar/moment'
import type { Entry } from '../entry/schema'
import type { METRICS, Metric } from '../reading/metrics'
import { LIGHT_OF, type Verdict, verdictOf } from '../reading/verdict'
import type { Spread } from '../sensor/schema'
import type { HourSummary, SensorMetric } from '../sensor/summary'
import type { Units } from '../units/schema'
import type { Placed } from './position'
import type { BandStep, ChartPoint } from './series'

/** A typed reading with its entry, or a sensor's hour with its spread. */
export interface ReadingPoint extends ChartPoint {
  readonly at: Moment
  readonly verdict?: Verdict
  readonly entry?: Entry
  readonly spread?: Spread
}

type Judge = (x: number, value: number) => Verdict | undefined
type Field = NonNullable<(typeof METRICS)[Metric]['field' | 'runoffField']>

/** Judges by the band's step at `x`. Readings repeat, so each is judged once a step. */
export function judgeBy(
  band: readonly BandStep[],
  metric: Metric,
  units: Units
): Judge {
  let step: BandStep | undefined
  const known = new Map<number, Verdict>()
  return (x, value) => {
    if (!step || x < step.from || x >= step.to) {
      step = band.find(({ from, to }) => x >= from && x < to)
      known.clear()
    }
    let verdict = known.get(value)
    if (step && !verdict) {
      verdict = verdictOf(metric, value, step, units)
      known.set(value, verdict)
    }
    return verdict
  }
}

export function entryPoints(
  entries: readonly Placed<Entry>[],
  field: Field,
  judge?: Judge
) {
  const points: ReadingPoint[] = []
  for (const { x, record: entry } of entries) {
    const y = entry[field]
    if (y === undefined) continue
    const verdict = judge?.(x, y)
    const light = verdict && LIGHT_OF[verdict]
    points.push({ x, y, at: entry.at, verdict, light, entry })
  }
  return points
}

export function hourPoints(
  hours: readonly Placed<HourSummary>[],
  metric: SensorMetric,
  judge?: Judge
) {
  const points: ReadingPoint[] = []
  for (const { x, record: hour } of hours) {
    const spread = hour[metric]
    if (!spread) continue
    const y = spread.mean
    points.push({ x, y, at: hour.at, verdict: judge?.(x, y), spread })
  }
  return points
}

export interface Stats {
  readonly min: number
  readonly mean: number
  readonly max: number
  /** Absent for what is never judged. */
  readonly percentInRange: number | undefined
}

/** 0 and 100 mean none and all. */
export function percentOf(part: number, whole: number) {
  const percent = Math.round((100 * part) / whole)
  return part > 0 && part < whole ? Math.min(99, Math.max(1, percent)) : percent
}

/** Over at least one point. In the mean, an hour weighs as much as its rows. */
export function statsOf(points: readonly ReadingPoint[]): Stats {
  let min = Infinity
  let max = -Infinity
  let sum = 0
  let count = 0
  let inRange = 0
  for (const { y, spread, verdict } of points) {
    const low = spread ? spread.min : y
    const high = spread ? spread.max : y
    const rows = spread ? spread.count : 1
    if (low < min) min = low
    if (high > max) max = high
    sum += y * rows
    count += rows
    if (verdict === 'inRange') inRange++
  }
  const percentInRange = points[0]?.verdict && percentOf(inRange, points.length)
  return { min, mean: sum / count, max, percentInRange }
}
