import { instantOf, type Moment } from '../calendar/moment'
import type { SensorImport } from './schema'
import type { SensorMetric } from './summary'

export interface SensorMean {
  readonly sensor: string
  readonly value: number
  /** The last row of the 24 hours. */
  readonly at: Moment
}

/** The last 24-hour mean of the grow's import that reaches furthest. */
export function latestSensorMean(
  imports: readonly SensorImport[],
  metric: SensorMetric
): SensorMean | undefined {
  const newestFirst = [...imports].sort(
    (a, b) =>
      instantOf(b.last) - instantOf(a.last) ||
      b.recent.rows - a.recent.rows ||
      instantOf(b.createdAt) - instantOf(a.createdAt)
  )
  for (const { sensor, recent } of newestFirst) {
    const spread = recent[metric]
    if (spread) return { sensor, value: spread.mean, at: recent.last }
  }
  return undefined
}
