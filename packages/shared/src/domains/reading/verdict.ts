import { scaled } from '../common/round'
import type { Range } from '../target/schema'
import { scaleOf } from '../units/quantities'
import type { Units } from '../units/schema'
import type { Metric } from './metrics'

export type Light = 'green' | 'amber' | 'red'

export const LIGHT_OF = {
  tooLow: 'red',
  littleLow: 'amber',
  inRange: 'green',
  littleHigh: 'amber',
  tooHigh: 'red',
} as const satisfies Record<string, Light>
export type Verdict = keyof typeof LIGHT_OF

/**
 * Judges a stored value against a stored range. It compares what the grower
 * sees, in whole steps of the last decimal, so floats can't tip an edge.
 */
export function verdictOf(
  metric: Metric,
  value: number,
  range: Range,
  units: Units
): Verdict {
  const { factor, offset, decimals } = scaleOf(metric, units)
  const seen = scaled(value * factor + offset, decimals[1])
  const min = scaled(range.min * factor + offset, decimals[1])
  const max = scaled(range.max * factor + offset, decimals[1])
  if (seen < min) return (min - seen) * 10 <= max - min ? 'littleLow' : 'tooLow'
  if (seen > max)
    return (seen - max) * 10 <= max - min ? 'littleHigh' : 'tooHigh'
  return 'inRange'
}
