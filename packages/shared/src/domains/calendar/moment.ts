import { formatRFC3339 } from 'date-fns/formatRFC3339'
import { sortWith } from 'effect/Array'
import * as Order from 'effect/Order'
import * as Schema from 'effect/Schema'
import { type Day, startsWithRealDate } from './day'

/**
 * A wall-clock time with its offset, `2026-04-10T20:00:00.000-10:00`. It
 * keeps its date wherever the phone travels. Order moments by `instantOf`.
 */
export const Moment = Schema.String.check(
  Schema.isPattern(
    /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?(Z|[+-][01]\d:[0-5]\d)$/
  ),
  Schema.makeFilter(startsWithRealDate)
).pipe(Schema.brand('Moment'))
export type Moment = typeof Moment.Type

export const momentAt = (date: Date) =>
  formatRFC3339(date, { fractionDigits: 3 }) as Moment

/** Stamps defaults, so that anything a grower did wins a merge. */
export const BEFORE_ANY_EDIT = '1970-01-01T00:00:00.000Z' as Moment

export const instantOf = (moment: Moment) => Date.parse(moment)

export const newestFirst = <T>(items: Iterable<T>, at: (item: T) => Moment) =>
  sortWith(items, (item) => -instantOf(at(item)), Order.Number)

export const dayOf = (moment: Moment) => moment.slice(0, 10) as Day

/** A local date whose clock face reads as the moment did where it was noted. */
export const wallClockOf = (moment: Moment) => new Date(moment.slice(0, 19))
