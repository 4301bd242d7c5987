import { MAX_TIME_LENGTH } from './dates'

interface WrittenClock {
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
 * A quick `clockIn` for the times of one zone. Days share their times, so each
 * is parsed once. Seconds rarely repeat, so a time that has some is remembered
 * without them.
 */
export function clockReader(zone: number | undefined) {
  const whole = new Map<string, number>()
  /** By what follows the seconds, then by what precedes them. */
  const byEnding = new Map<string, Map<string, number>>()
  let parsed = 0
  // Of the time last parsed; its seconds' places count from its end.
  let minutes: Map<string, number> | undefined
  let ending = ''
  let from = 0
  let to: number | undefined

  function learn(text: string) {
    const clock = clockIn(text)
    if (!clock || clock.zone !== zone) return -1
    const { seconds } = clock
    if (parsed++ >= MAX_REMEMBERED) return seconds
    const match = AROUND_SECONDS.exec(text)
    if (match?.[1]) {
      ending = match[2] ?? ''
      from = match[1].length - text.length
      to = -ending.length || undefined
      minutes = byEnding.get(ending) ?? new Map<string, number>()
      byEnding.set(ending, minutes.set(match[1], seconds - (seconds % 60)))
    } else {
      minutes = undefined
      whole.set(text, seconds)
    }
    return seconds
  }

  /** The second of the day that a cell holds from `start` on, or -1. */
  return (cell: string, start: number) => {
    if (!minutes)
      return whole.get(cell.slice(start)) ?? learn(cell.slice(start))
    const minute = minutes.get(cell.slice(start, from))
    const second = +cell.slice(from, to)
    return minute !== undefined &&
      second >= 0 &&
      second < 60 &&
      cell.endsWith(ending)
      ? minute + (second | 0)
      : learn(cell.slice(start))
  }
}
