import type { Day } from '@fanleaf/shared/calendar/day'
import type { Moment } from '@fanleaf/shared/calendar/moment'
import { cachedBy } from '@/utils/cached-by'

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>
type Style = keyof typeof STYLES

const utcNoonOf = (day: Day) => new Date(`${day}T12:00:00Z`)

export function dateFormats(
  locale: string,
  today: Day,
  uses24hourClock: boolean | null
) {
  // Days and clock faces are shown as written, so both ends use one fixed zone.
  const formatter = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })
  const thisYear = cachedBy((style: Style) => formatter(STYLES[style]))
  const otherYear = cachedBy((style: Style) =>
    formatter({ ...STYLES[style], year: 'numeric' })
  )
  const clock = cachedBy((is24: boolean | null) =>
    formatter({
      hour: is24 ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: is24 === null ? undefined : is24 ? 'h23' : 'h12',
    })
  )

  return {
    /** "7 Jun", with the year unless it is this one. */
    day: (day: Day, style: Style = 'short') =>
      (day.slice(0, 4) === today.slice(0, 4) ? thisYear : otherYear)(
        style
      ).format(utcNoonOf(day)),
    /** "7 Jun" in any year, for where room is short. */
    yearless: (day: Day) => thisYear('short').format(utcNoonOf(day)),
    time: (moment: Moment) =>
      clock(uses24hourClock).format(new Date(`${moment.slice(0, 19)}Z`)),
  }
}
