import type { Spread } from '../schema'
import { type HourSummary, trimmed } from '../summary'
import { HOUR_SECONDS, momentsFrom } from './periods'
import type { Samples } from './samples'

/** One measure over a list of rows, from one place in it up to another. */
function spreadOf(
  values: Float64Array,
  rows: readonly number[],
  from: number,
  to: number
): Spread | undefined {
  let count = 0
  let sum = 0
  let min = Infinity
  let max = -min
  for (let i = from; i < to; i++) {
    const value = values[rows[i] as number] as number
    // NaN is neither above the maximum nor at or below it.
    if (value > max) max = value
    else if (!(value <= max)) continue
    if (value < min) min = value
    sum += value
    count++
  }
  if (count === 0) return undefined
  const mean = trimmed(sum / count)
  return min === max
    ? { count, min: mean, mean, max: mean }
    : { count, min: trimmed(min), mean, max: trimmed(max) }
}

export const spreadsOf = (
  { temps, rhs, vpds }: Samples,
  rows: readonly number[]
) => ({
  temp: spreadOf(temps, rows, 0, rows.length),
  rh: spreadOf(rhs, rows, 0, rows.length),
  vpd: spreadOf(vpds, rows, 0, rows.length),
})

/** Gives a function that sums up a period's rows, oldest first, by clock hour. */
export function hourMaker({ instants, temps, rhs, vpds }: Samples) {
  // With one row an hour, hours of equal values share their spreads.
  const lone = new Map<number | undefined, Spread | undefined>()
  const learn = (values: Float64Array, row: number) => {
    const spread = spreadOf(values, [row], 0, 1)
    if (spread) lone.set(values[row], spread)
    return spread
  }

  return (rows: readonly number[], period: number) => {
    const moment = momentsFrom(period)
    const hours: HourSummary[] = []
    const count = rows.length
    for (let from = 0, to = 0; from < count; from = to) {
      const row = rows[from] as number
      const instant = instants[row] as number
      const start = instant - ((instant - period) % HOUR_SECONDS)
      const end = start + HOUR_SECONDS
      do to++
      while (to < count && (instants[rows[to] as number] as number) < end)
      const at = moment(start)
      const first = instant === start ? at : moment(instant)
      hours.push(
        to - from === 1
          ? {
              at,
              rows: 1,
              first,
              last: first,
              temp: lone.get(temps[row]) ?? learn(temps, row),
              rh: lone.get(rhs[row]) ?? learn(rhs, row),
              vpd: lone.get(vpds[row]) ?? learn(vpds, row),
            }
          : {
              at,
              rows: to - from,
              first,
              last: moment(instants[rows[to - 1] as number] as number),
              temp: spreadOf(temps, rows, from, to),
              rh: spreadOf(rhs, rows, from, to),
              vpd: spreadOf(vpds, rows, from, to),
            }
      )
    }
    return hours
  }
}
