import type { Range } from '../target/schema'
import { toShown } from '../units/quantities'
import type { Units } from '../units/schema'
import type { Metric } from './metrics'
import { type Verdict, verdictOf } from './verdict'

interface Trend {
  readonly direction: 'up' | 'down' | 'steady'
  /** Absent while the readings stay equal, or inside the range. */
  readonly heading?: 'toward' | 'away' | 'past'
}

const SIDE_OF: Record<Verdict, number> = {
  tooLow: -1,
  littleLow: -1,
  inRange: 0,
  littleHigh: 1,
  tooHigh: 1,
}

/** How a reading moved since the one before it, by the values as shown. */
export function trendOf(
  metric: Metric,
  [before, now]: readonly [number, number],
  range: Range,
  units: Units
): Trend {
  const step = Math.sign(
    toShown(metric, now, units) - toShown(metric, before, units)
  )
  if (step === 0) return { direction: 'steady' }

  const direction = step > 0 ? 'up' : 'down'
  const from = SIDE_OF[verdictOf(metric, before, range, units)]
  const to = SIDE_OF[verdictOf(metric, now, range, units)]
  if (from === 0 && to === 0) return { direction }
  if (from === -to) return { direction, heading: 'past' }
  return { direction, heading: to === step ? 'away' : 'toward' }
}
