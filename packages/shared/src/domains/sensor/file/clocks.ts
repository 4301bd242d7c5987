import { MAX_TIME_LENGTH } from './dates'

export interface WrittenClock {
  readonly seconds: number
  /** Seconds ahead of UTC, where the time names its zone. */
  readonly zone: number | undefined
}

const OFFSET = '[+-](?:0?\\d|1[0-4])(?::?(?:00|30|45))?'
const NAMED_ZONE = new RegExp(`(?:\\b|_)(?:utc|gmt) ?(${OFFSET})?\\b`, 'i')
const CLOCK = new RegExp(
  '^(?:t|[\\s,_-]+(?:(?:at|um|à|om) )?)' +
    '(\\d\\d?)[:.h](\\d\\d?)(?:[:.](\\d\\d?)(?:[.,]\\d+)?)?' +
    '\\s*(?:([ap])\\.?\\s?m\\.?|uhr)?' +
    `\\s*(z|utc|gmt)?(${OFFSET})?(?: ?[a-z]{1,3}[sde]t| utc| \\([^()]+\\))?\\s*$`,
  'i'
)

function offsetSeconds(offset = '+0') {
  const digits = offset.replace(/\D/g, '')
  const hhmm = digits.length > 2 ? +digits : +digits * 100
  const seconds = Math.floor(hhmm / 100) * 3600 + (hhmm % 100) * 60
  return offset.startsWith('-') ? -seconds : seconds
}

/** The zone that a header such as `Time (GMT-04:00)` names. */
export function zoneIn(header: string) {
  const match = NAMED_ZONE.exec(header)
  return match ? offsetSeconds(match[1]) : undefined
}

/** The time of day in what follows a date. Nothing at all is midnight. */
export function clockIn(rest: string): WrittenClock | undefined {
  if (rest.trim() === '') return { seconds: 0, zone: undefined }
  const m = rest.length <= MAX_TIME_LENGTH && CLOCK.exec(rest)
  if (!m) return undefined
  const shown = Number(m[1])
  const minute = Number(m[2])
  const second = Number(m[3] ?? 0)
  const half = m[4]?.toLowerCase()
  if (shown > (half === 'a' ? 12 : 23) || minute > 59 || second > 59)
    return undefined
  const hour = half ? (shown % 12) + (half === 'p' ? 12 : 0) : shown
  return {
    seconds: hour * 3600 + minute * 60 + second,
    zone: m[5] || m[6] ? offsetSeconds(m[6]) : undefined,
  }
}

const CLOCK_FIRST =
  /^(\D*(?: \d\d? )?)(\d\d?:[\d:]+(?:\s[ap]m)?(?: (?:gmt|utc|[a-z]{1,3}[sde]t\b)\S*)?),? (.*\d{4})\s*$/i

/** Moves a time of day that stands before the year to the end. */
export const clockLast = (cell: string) =>
  cell.length > MAX_TIME_LENGTH ? cell : cell.replace(CLOCK_FIRST, '$1$3 $2')

/** What stands before and after a time's seconds, unless those are 0. */
const AROUND_SECONDS = /^(\D*\d+:\d+:)[0.]*[1-9][\d.]*(.*)$/
const MAX_REMEMBERED = 100_000

/**
 * A quick `clockIn`. Days share their times, so each is parsed once. Seconds
 * rarely repeat, so a time that has some is remembered without them.
 */
export class Clocks {
  private readonly whole = new Map<string, WrittenClock>()
  /** By what follows the seconds, then by what precedes them. */
  private readonly byEnding = new Map<string, Map<string, WrittenClock>>()
  private parsed = 0
  /** Of the time last parsed: its length from the seconds on, and its ending. */
  private tail = 0
  private ending = ''
  private minutes = new Map<string, WrittenClock>()

  /** The time of day that a cell holds from `start` on. */
  read(cell: string, start: number): WrittenClock | undefined {
    if (this.tail === 0)
      return this.whole.get(cell.slice(start)) ?? this.learn(cell.slice(start))
    const { tail, ending } = this
    const minute = this.minutes.get(cell.slice(start, -tail))
    const second = +cell.slice(-tail, cell.length - ending.length)
    return minute && second >= 0 && second < 60 && cell.endsWith(ending)
      ? { seconds: minute.seconds + (second | 0), zone: minute.zone }
      : this.learn(cell.slice(start))
  }

  private learn(text: string) {
    const clock = clockIn(text)
    if (!clock || this.parsed++ >= MAX_REMEMBERED) return clock
    const match = AROUND_SECONDS.exec(text)
    const before = match?.[1] ?? text
    this.tail = text.length - before.length
    this.ending = match?.[2] ?? ''
    this.minutes = this.byEnding.get(this.ending) ?? new Map()
    this.byEnding.set(this.ending, this.minutes)
    const seconds = clock.seconds - (clock.seconds % 60)
    if (match) this.minutes.set(before, { seconds, zone: clock.zone })
    else this.whole.set(text, clock)
    return clock
  }
}
