import type { Day } from '../../calendar/day'
import type { DayOrder, Question } from '../preview'
import {
  clockIn,
  countedTime,
  DAY_SECONDS,
  dateIn,
  orderShownBy,
  type WrittenClock,
  type WrittenDate,
} from './dates'

type FileDay = WrittenDate & {
  readonly zone: number | undefined
  readonly line: number
}

/** Stamps from `from` up to `to` lie in one clock hour of this device. */
export interface Stretch {
  readonly from: number
  readonly to: number
  /** Unix seconds at the start of that hour; NaN if the date doesn't exist. */
  readonly hour: number
  /** Added to a stamp, these give Unix seconds and the file's own clock. */
  readonly toInstant: number
  readonly toWritten: number
  readonly dateText: string
}

const MAX_REMEMBERED_CLOCKS = 100_000

export const writtenText = (seconds: number) =>
  new Date(seconds * 1000).toISOString().slice(0, 16)

const dayText = (day: number) =>
  day ? (writtenText(day * DAY_SECONDS).slice(0, 10) as Day) : undefined

/**
 * A file's times. Only the last row may show whether the day or the month
 * comes first, so a time is first kept as a stamp: its date's place in `days`
 * times 86,400, plus its second of the day. Neighbouring rows share a date and
 * days share their times, so few cells are really parsed.
 */
export class Timeline {
  private readonly days: FileDay[] = []
  private readonly places = new Map<string, number>()
  private readonly clocks = new Map<string, WrittenClock>()
  private dateText = '\n'
  private zone: number | undefined
  private base = 0

  constructor(private readonly fileZone: number | undefined) {}

  /** Negative for a cell that holds no time. */
  stampOf(cell: string, line: number): number {
    if (cell.startsWith(this.dateText)) {
      const rest = cell.slice(this.dateText.length)
      const clock = this.clocks.get(rest) ?? this.learnClock(rest)
      if (clock && clock.zone === this.zone) return this.base + clock.seconds
    }
    const date = dateIn(cell)
    const clock = date && this.learnClock(cell.slice(date.text.length))
    if (date && clock) {
      this.dateText = date.text
      this.zone = clock.zone
      this.base = this.baseOf(date, clock, line)
      return this.base + clock.seconds
    }
    const counted = countedTime(cell)
    if (!counted) return -1
    return (
      this.baseOf(counted.date, counted.clock, line) + counted.clock.seconds
    )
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

  stretchAt(stamp: number, order: DayOrder): Stretch {
    const day = this.days[Math.floor(stamp / DAY_SECONDS)] as FileDay
    // Zones differ by whole quarters of an hour.
    const length = day.zone === undefined ? 3600 : 900
    const from = stamp - (stamp % length)
    const second = from % DAY_SECONDS
    const written = day[order] * DAY_SECONDS + second
    // A local time that a clock change skips lands in the hour after it.
    const start =
      day.zone === undefined
        ? new Date(1970, 0, 1 + day[order], second / 3600)
        : new Date((written - day.zone) * 1000)
    const instant = start.getTime() / 1000
    return {
      from,
      to: from + length,
      hour: instant - start.getMinutes() * 60,
      toInstant: instant - from,
      toWritten: written - from,
      dateText: day.text,
    }
  }

  private learnClock(rest: string) {
    const clock = clockIn(rest)
    if (clock && this.clocks.size < MAX_REMEMBERED_CLOCKS)
      this.clocks.set(rest, clock)
    return clock
  }

  private baseOf(date: WrittenDate, clock: WrittenClock, line: number) {
    const zone = clock.zone ?? this.fileZone
    const key = `${date.dayFirst} ${date.monthFirst} ${zone}`
    const place =
      this.places.get(key) ?? this.days.push({ ...date, zone, line }) - 1
    this.places.set(key, place)
    return place * DAY_SECONDS
  }
}
