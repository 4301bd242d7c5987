import type { Day } from '../../calendar/day'
import type { DayOrder, Question } from '../preview'
import { clockIn, clockLast, clockReader } from './clocks'
import {
  countedTime,
  DAY_SECONDS,
  dateIn,
  orderShownBy,
  type WrittenDate,
} from './dates'
import { periodAt } from './periods'

type FileDay = WrittenDate & {
  readonly zone: number | undefined
  readonly line: number
}

/** Stamps from `from` up to `to` lie in one of the device's periods. */
interface Stretch {
  readonly from: number
  readonly to: number
  /** Unix seconds at the start of that period; NaN if the date doesn't exist. */
  readonly period: number
  /** Added to a stamp, it gives Unix seconds. */
  readonly toInstant: number
}

export const writtenText = (seconds: number) =>
  new Date(seconds * 1000).toISOString().slice(0, 16)

const dayText = (day: number) =>
  day ? (writtenText(day * DAY_SECONDS).slice(0, 10) as Day) : undefined

/**
 * A file's times. Only the last row may show whether the day or the month
 * comes first, so a time is first kept as a stamp: its date's place in `days`
 * times 86,400, plus its second of the day. Neighbouring rows share a date,
 * so few dates are really parsed.
 */
export class Timeline {
  private readonly days: FileDay[] = []
  private dateText = '\n'
  private zone: number | undefined
  private secondIn = clockReader(undefined)
  private readonly readers = new Map<number | undefined, typeof this.secondIn>()
  private base = 0
  private isCountingUp = false

  constructor(private readonly fileZone: number | undefined) {}

  /** Negative for a cell that holds no time. */
  stampOf(cell: string, line: number): number {
    const { dateText } = this
    if (cell.startsWith(dateText)) {
      const second = this.secondIn(cell, dateText.length)
      if (second >= 0) return this.base + second
    }
    const counted = countedTime(cell)
    // A clock that was never set counts seconds, which for a while look like days.
    this.isCountingUp =
      (this.isCountingUp || !counted) && cell.length < 7 && /^\d+$/.test(cell)
    if (counted && !this.isCountingUp)
      return (
        this.baseOf(counted.date, counted.clock.zone, line) +
        counted.clock.seconds
      )
    const date = dateIn(cell)
    if (!date) {
      const turned = clockLast(cell)
      return dateIn(turned) ? this.stampOf(turned, line) : -1
    }
    let second = this.secondIn(cell, date.text.length)
    if (second < 0) {
      const clock = clockIn(cell.slice(date.text.length))
      if (!clock) return -1
      this.readers.set(this.zone, this.secondIn)
      this.zone = clock.zone
      this.secondIn = this.readers.get(clock.zone) ?? clockReader(clock.zone)
      second = clock.seconds
    }
    this.dateText = date.text
    this.base = this.baseOf(date, this.zone, line)
    return this.base + second
  }

  /** The order of day and month, or the question if the file leaves it open. */
  order(stated: DayOrder | undefined): DayOrder | Question {
    const shown = orderShownBy(this.days)
    // A spreadsheet rewrites dates and leaves the header, so the dates rank higher.
    if (shown && shown !== 'mixed') return shown
    if (stated) return stated
    const open = this.days.filter((day) => day.dayFirst !== day.monthFirst)
    const example =
      open.find((day) => day.dayFirst && day.monthFirst) ?? open[0]
    // No country writes month.day.year with dots.
    if (!example || (!shown && open.every(({ text }) => /\d\./.test(text))))
      return 'dayFirst'
    return {
      code: 'dayOrder',
      line: example.line,
      text: example.text.trim(),
      dayFirst: dayText(example.dayFirst),
      monthFirst: dayText(example.monthFirst),
    }
  }

  dayAt(stamp: number) {
    return this.days[Math.floor(stamp / DAY_SECONDS)] as FileDay
  }

  /** Seconds since 1970 on the file's own clock; NaN if the date doesn't exist. */
  writtenAt(stamp: number, order: DayOrder) {
    return this.dayAt(stamp)[order] * DAY_SECONDS + (stamp % DAY_SECONDS)
  }

  stretchAt(stamp: number, order: DayOrder): Stretch {
    const second = stamp % DAY_SECONDS
    const midnight = stamp - second
    const day = this.dayAt(stamp)
    // A local time that a clock change skips lands in the hour after it.
    const instant =
      day.zone === undefined
        ? new Date(1970, 0, 1 + day[order], 0, 0, second).getTime() / 1000
        : this.writtenAt(stamp, order) - day.zone
    const { start, end } = periodAt(instant)
    // Rounding makes it an integer to the engine, which adds those faster.
    const toInstant = Math.round(instant - stamp)
    return {
      from: Math.max(midnight, start - toInstant),
      to: Math.min(midnight + DAY_SECONDS, end - toInstant),
      period: start,
      toInstant,
    }
  }

  private baseOf(date: WrittenDate, named: number | undefined, line: number) {
    const { text, dayFirst, monthFirst } = date
    const { days } = this
    const zone = named ?? this.fileZone
    const last = days.at(-1)
    const isSame =
      last?.dayFirst === dayFirst &&
      last.monthFirst === monthFirst &&
      last.zone === zone
    if (!isSame) days.push({ text, dayFirst, monthFirst, zone, line })
    return (days.length - 1) * DAY_SECONDS
  }
}
