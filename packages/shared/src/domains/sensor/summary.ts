import { instantOf } from '../calendar/moment'
import type { SensorHour, SensorImport, Spread } from './schema'

export const SENSOR_METRICS = ['temp', 'rh', 'vpd'] as const
export type SensorMetric = (typeof SENSOR_METRICS)[number]

export type Summary = SensorImport['recent']
export type HourSummary = Omit<SensorHour, 'importId'>
export type Spreads = { [Metric in SensorMetric]?: Spread }

/** Four decimals lose nothing that a sensor measures, and keep records short. */
export const trimmed = (value: number) => Math.round(value * 1e4) / 1e4 + 0

export function joined(spreads: readonly (Spread | undefined)[]) {
  let count = 0
  let sum = 0
  let min = Infinity
  let max = -min
  for (let i = spreads.length; i--;) {
    const spread = spreads[i]
    if (!spread) continue
    count += spread.count
    sum += spread.mean * spread.count
    if (spread.min < min) min = spread.min
    if (spread.max > max) max = spread.max
  }
  return count ? { count, min, mean: trimmed(sum / count), max } : undefined
}

/** Each measure over all the rows behind the summaries. */
export const spreadsOver = (summaries: readonly Spreads[]): Spreads => ({
  temp: joined(summaries.map((each) => each.temp)),
  rh: joined(summaries.map((each) => each.rh)),
  vpd: joined(summaries.map((each) => each.vpd)),
})

/** Two summaries of different rows, as one. */
export const combined = (a: Summary, b: Summary): Summary => ({
  rows: a.rows + b.rows,
  first: instantOf(a.first) <= instantOf(b.first) ? a.first : b.first,
  last: instantOf(a.last) >= instantOf(b.last) ? a.last : b.last,
  ...spreadsOver([a, b]),
})
