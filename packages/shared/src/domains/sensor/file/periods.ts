import { type Moment, momentAt } from '../../calendar/moment'
import { DAY_SECONDS } from './dates'

export const HOUR_SECONDS = 3600

/**
 * Whole clock hours of this device with one date and one offset, in Unix
 * seconds: a day, or one hour of a day on which the clocks change. `Date` is
 * slow, and within a period arithmetic does its work.
 */
export function periodAt(instant: number) {
  const date = new Date(instant * 1000)
  const hour = instant - date.getMinutes() * 60 - (instant % 60)
  const start = date.setHours(0, 0, 0) / 1000
  const end = date.setHours(24) / 1000
  return end - start === DAY_SECONDS
    ? { start, end }
    : { start: hour, end: hour + HOUR_SECONDS }
}

export const momentOf = (instant: number) => momentAt(new Date(instant * 1000))

const twoDigits = (value: number) => `${Math.floor(value)}`.padStart(2, '0')
const MINUTES = Array.from(
  { length: DAY_SECONDS / 60 },
  (_, minute) => `T${twoDigits(minute / 60)}:${twoDigits(minute % 60)}:`
)
const SECONDS = Array.from({ length: 60 }, (_, second) => twoDigits(second))
const secondsByOffset = new Map<string, string[]>()

/** A quick `momentOf` for the period that starts then. */
export function momentsFrom(start: number): typeof momentOf {
  const opening = momentOf(start)
  const date = opening.slice(0, 10)
  const midnight = start - MINUTES.indexOf(opening.slice(10, 17)) * 60
  const offset = opening.slice(19)
  const endings =
    secondsByOffset.get(offset) ?? SECONDS.map((second) => second + offset)
  secondsByOffset.set(offset, endings)
  return (instant) => {
    const second = instant % 60
    const minute = (instant - second - midnight) / 60
    return (date + MINUTES[minute] + endings[second]) as Moment
  }
}
