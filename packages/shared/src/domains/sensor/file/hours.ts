import type { Spread } from '../schema'
import { type HourSummary, joined, trimmed } from '../summary'
import { HOUR_SECONDS, momentsFrom } from './periods'
import type { Samples } from './samples'
import type { Measure } from './series'

/** Gives a function that sums up a measure over each part of a list of rows. */
function spreader(measure: Measure) {
  // Hours that hold one and the same value share its spread.
  const lone = measure.values.map((): Spread | undefined => undefined)
  const learn = (id: number) => {
    const mean = trimmed(measure.values[id] as number)
    lone[id] = { count: 1, min: mean, mean, max: mean }
    return lone[id]
  }
  return (rows: readonly number[], ends: readonly number[]) => {
    const { ids, values } = measure
    const parts = ends.length
    const spreads = new Array<Spread | undefined>(parts)
    for (let part = 0, i = 0; part < parts; part++) {
      const end = ends[part] as number
      let lowest: number | undefined
      do lowest = ids[rows[i] as number]
      while (++i < end && !lowest)
      if (!lowest) continue
      if (i === end) {
        spreads[part] = lone[lowest] ?? learn(lowest)
        continue
      }
      let highest = lowest
      let count = 1
      let sum = values[lowest] as number
      let min = sum
      let max = sum
      for (; i < end; i++) {
        const id = ids[rows[i] as number]
        if (!id) continue
        const value = values[id] as number
        count++
        sum += value
        if (value < min) {
          min = value
          lowest = id
        } else if (value > max) {
          max = value
          highest = id
        }
      }
      const low = lone[lowest] ?? learn(lowest)
      if (count === 1) {
        spreads[part] = low
        continue
      }
      const high = lone[highest] ?? learn(highest)
      const mean = trimmed(sum / count)
      spreads[part] =
        min === max
          ? { count, min: mean, mean, max: mean }
          : { count, min: low.min, mean, max: high.max }
    }
    return spreads
  }
}

/** The places in a period's rows at which a clock hour is over. */
function hourEnds(
  rows: readonly number[],
  period: number,
  instants: Uint32Array
) {
  const ends: number[] = []
  for (let i = 0, count = rows.length, hour = -1, end = period; i < count;) {
    const instant = instants[rows[i] as number] as number
    if (instant >= end) hour++
    while (instant >= end) end += HOUR_SECONDS
    ends[hour] = ++i
  }
  return ends
}

/** Sums up lists of a series' rows, as a whole or by the hour. */
export function summariser(samples: Samples) {
  const { instants } = samples
  const temp = spreader(samples.temp)
  const rh = spreader(samples.rh)
  const vpd = spreader(samples.vpd)

  const spreadsOf = (rows: readonly number[]) => ({
    temp: temp(rows, [rows.length])[0],
    rh: rh(rows, [rows.length])[0],
    vpd: vpd(rows, [rows.length])[0],
  })

  /** A period's rows, oldest first, by clock hour and in total. */
  function hoursOf(rows: readonly number[], period: number) {
    const moment = momentsFrom(period)
    const count = rows.length
    const ends = hourEnds(rows, period, instants)
    const temps = temp(rows, ends)
    const rhs = rh(rows, ends)
    const vpds = vpd(rows, ends)
    const hours = new Array<HourSummary>(ends.length)
    for (let from = 0, place = 0; from < count; place++) {
      const to = ends[place] as number
      const instant = instants[rows[from] as number] as number
      const late = (instant - period) % HOUR_SECONDS
      const first = moment(instant)
      hours[place] = {
        at: late ? moment(instant - late) : first,
        rows: to - from,
        first,
        last:
          to - from === 1
            ? first
            : moment(instants[rows[to - 1] as number] as number),
        temp: temps[place],
        rh: rhs[place],
        vpd: vpds[place],
      }
      from = to
    }
    // Either gives the same, and a row costs half of what an hour does.
    const total =
      count < 2 * hours.length
        ? spreadsOf(rows)
        : { temp: joined(temps), rh: joined(rhs), vpd: joined(vpds) }
    return { hours, total }
  }

  return { spreadsOf, hoursOf }
}
