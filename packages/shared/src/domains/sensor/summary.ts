import { instantOf } from '../calendar/moment'
import type { SensorHour, SensorImport, Spread } from './schema'

export const SENSOR_METRICS = ['temp', 'rh', 'vpd'] as const
export type SensorMetric = (typeof SENSOR_METRICS)[number]

export type Summary = SensorImport['recent']
export type HourSummary = Omit<SensorHour, 'importId'>
export type Spreads = { [Metric in SensorMetric]?: Spread }

/** Four decimals lose nothing that a sensor measures, and keep records short. */
export const trimmed = (value: number) => Math.round(value * 1e4) / 1e4 + 0

/** Each measure over all the rows behind the summaries. */
export function spreadsOver(summaries: readonly Summary[]): Spreads {
  const spreads: Spreads = {}
  for (const metric of SENSOR_METRICS) {
    let count = 0
    let sum = 0
    let min = Infinity
    let max = -Infinity
    for (const summary of summaries) {
      const spread = summary[metric]
      if (!spread) continue
      count += spread.count
      sum += spread.mean * spread.count
      if (spread.min < min) min = spread.min
      if (spread.max > max) max = spread.max
    }
    if (count === 0) continue
    const mean = trimmed(sum / count)
    spreads[metric] = { count, min, mean, max }
  }
  return spreads
}

/** Two summaries of different rows, as one. */
export const combined = (a: Summary, b: Summary): Summary => ({
  rows: a.rows + b.rows,
  first: instantOf(a.first) <= instantOf(b.first) ? a.first : b.first,
  last: instantOf(a.last) >= instantOf(b.last) ? a.last : b.last,
  ...spreadsOver([a, b]),
})
