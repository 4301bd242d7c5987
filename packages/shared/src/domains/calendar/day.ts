import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { isExists } from 'date-fns/isExists'
import * as Schema from 'effect/Schema'

const partsOf = (text: string) =>
  [+text.slice(0, 4), +text.slice(5, 7) - 1, +text.slice(8, 10)] as const

// Most dates of a long diary pass on sight, without building a Date.
const IN_EVERY_MONTH = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])/

export const startsWithRealDate = (text: string) =>
  IN_EVERY_MONTH.test(text) || isExists(...partsOf(text))

/** A plain calendar date, `2026-03-01`. Days sort and compare as strings. */
export const Day = Schema.String.check(
  Schema.isPattern(/^\d{4}-\d\d-\d\d$/),
  Schema.makeFilter(startsWithRealDate)
).pipe(Schema.brand('Day'))
export type Day = typeof Day.Type

/** The date on the device's wall calendar at that instant. */
export const dayAt = (date: Date) =>
  formatISO(date, { representation: 'date' }) as Day

/** Local noon, the one hour of a day that no clock change touches. */
export const noonOf = (day: Day) => new Date(...partsOf(day), 12)

export const midnightOf = (day: Day) => new Date(...partsOf(day))

export const shiftDay = (day: Day, days: number) =>
  dayAt(addDays(noonOf(day), days))

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(noonOf(to), noonOf(from))

export const compareDays = (a: Day, b: Day) => +(a > b) - +(a < b)

export const earlierDay = (a: Day, b: Day) => (a < b ? a : b)
export const laterDay = (a: Day, b: Day) => (a > b ? a : b)
