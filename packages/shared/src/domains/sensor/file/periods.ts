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
const PADDED = Array.from({ length: 60 }, (_, value) => twoDigits(value))

/** How moments end, from their seconds on and, at whole minutes, after their date. */
function endingsAt(instant: number) {
  const offset = momentOf(instant).slice(19)
  const bySecond = PADDED.map((second) => second + offset)
  return { bySecond, byMinute: MINUTES.map((minute) => minute + bySecond[0]) }
}
const endingsByOffset = new Map<number, ReturnType<typeof endingsAt>>()

/** A quick `momentOf` for the period that starts then. */
export function momentsFrom(start: number): typeof momentOf {
  const opening = new Date(start * 1000)
  const behind = opening.getTimezoneOffset() * 60
  const date = `${opening.getFullYear()}-${PADDED[opening.getMonth() + 1]}-${PADDED[opening.getDate()]}`
  const midnight = start - ((start - behind) % DAY_SECONDS)
  const endings = endingsByOffset.get(behind) ?? endingsAt(start)
  endingsByOffset.set(behind, endings)
  const { bySecond, byMinute } = endings
  return (instant) => {
    const second = instant % 60
    const minute = (instant - second - midnight) / 60
    return (
      second
        ? date + MINUTES[minute] + bySecond[second]
        : date + byMinute[minute]
    ) as Moment
  }
}
