import { millisecondsInDay } from 'date-fns/constants'
import type { Day } from '../calendar/day'
import type { Moment } from '../calendar/moment'
import type { Timed } from '../diary/series'
import type { Span } from './series'

// A date axis counts days since 1970 on the grower's clock face. So a reading
// stays over its own day's band, also after travel.

export const HOUR = 1 / 24

export const xOfDay = (day: Day) => Date.parse(day) / millisecondsInDay

export const xOfMoment = (moment: Moment) =>
  Date.parse(`${moment.slice(0, 19)}Z`) / millisecondsInDay

export const momentAtX = (x: number) =>
  new Date(Math.round(x * millisecondsInDay)).toISOString() as Moment

export interface Placed<R> {
  readonly x: number
  readonly record: R
}

/** Puts records, given oldest first, on the date axis, and keeps those within a span. */
export function placed<R extends Timed>(records: readonly R[], span?: Span) {
  const kept: Placed<R>[] = []
  let previous = -Infinity
  let isOrdered = true
  for (const record of records) {
    const x = xOfMoment(record.at)
    if (span && (x < span.from || x >= span.to)) continue
    // A clock face runs backwards in autumn and after a flight west.
    if (x < previous) isOrdered = false
    previous = x
    kept.push({ x, record })
  }
  return isOrdered ? kept : kept.sort((a, b) => a.x - b.x)
}
