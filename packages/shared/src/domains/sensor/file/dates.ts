import { folded } from '../../common/folded'
import type { DayOrder } from '../preview'

export const DAY_SECONDS = 86_400

/** Days since 1970 under each order; NaN where that order gives no date. */
export type WrittenDate = Readonly<Record<DayOrder, number>> & {
  /** The part of the cell that holds the date. */
  readonly text: string
}

const MONTHS = [
  /^(jan|ene|gen)/,
  /^(feb|fe?v)/,
  /^(ma?r|maa)/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|ao)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^(de[cz]|di?c)/,
]

const NAME = '([a-zà-ÿ\\ufffd]{3,10})\\.?'
const YEAR = '(\\d{4}|\\d\\d)(?![\\d:])'
const dated = (pattern: string) =>
  new RegExp(`^[\\s']*(?:[a-zà-ÿ]{2,10}\\.?,?\\s+)??${pattern}`, 'i')

const YEAR_FIRST = dated('(\\d{4})[-/.年] ?(\\d\\d?)[-/.月] ?(\\d\\d?)日?')
const PACKED = dated('(20\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)')
const YEAR_LAST = dated(`(\\d\\d?)[-/.] ?(\\d\\d?)[-/.] ?${YEAR}`)
const DAY_NAME = dated(
  `(\\d\\d?)[-/.\\s]*(?:de )?${NAME}[-/,\\s]*(?:de )?${YEAR}`
)
const NAME_DAY = dated(
  `${NAME}[-/\\s]*(\\d\\d?)(?:st|nd|rd|th)?[-/,\\s]+${YEAR}`
)

const DAY_MS = DAY_SECONDS * 1000
const FIRST_DAY = Date.UTC(2000, 0) / DAY_MS
const LAST_DAY = Date.UTC(2099, 11, 31) / DAY_MS

/** A logger whose clock was never set writes 1970. */
const isLikely = (day: number) => day >= FIRST_DAY && day <= LAST_DAY

const monthNamed = (name: string) =>
  MONTHS.findIndex((pattern) => pattern.test(name))

function dayNumber(year = '', month = '', day = '') {
  const index = +month ? +month - 1 : monthNamed(folded(month))
  const date = new Date(Date.UTC(+year.padStart(4, '20'), index, +day))
  const number = date.getTime() / DAY_MS
  return date.getUTCMonth() === index && isLikely(number) ? number : Number.NaN
}

const written = (text: string, dayFirst: number, monthFirst = dayFirst) =>
  dayFirst || monthFirst ? { text, dayFirst, monthFirst } : undefined

/** Longer text is no time, and would make the patterns backtrack for long. */
export const MAX_TIME_LENGTH = 80

/** The date that a cell starts with. */
export function dateIn(cell: string): WrittenDate | undefined {
  if (cell.length > MAX_TIME_LENGTH) return undefined
  let m = YEAR_FIRST.exec(cell) ?? PACKED.exec(cell)
  if (m) return written(m[0], dayNumber(m[1], m[2], m[3]))
  m = YEAR_LAST.exec(cell)
  if (m)
    return written(
      m[0],
      dayNumber(m[3], m[2], m[1]),
      dayNumber(m[3], m[1], m[2])
    )
  m = DAY_NAME.exec(cell)
  if (m) return written(m[0], dayNumber(m[3], m[2], m[1]))
  m = NAME_DAY.exec(cell)
  return m ? written(m[0], dayNumber(m[3], m[1], m[2])) : undefined
}

const SPREADSHEET_DAYS_TO_1970 = 25_569

/** A time written as one number: Unix seconds or milliseconds, or a spreadsheet's days. */
export function countedTime(cell: string) {
  const count = Number(cell.replace(',', '.'))
  const isUnix = count > 1e6
  const total = isUnix
    ? Math.floor(count > 1e11 ? count / 1000 : count)
    : Math.round((count - SPREADSHEET_DAYS_TO_1970) * DAY_SECONDS)
  const day = Math.floor(total / DAY_SECONDS)
  if (!isLikely(day)) return undefined
  return {
    date: { text: cell, dayFirst: day, monthFirst: day },
    clock: { seconds: total % DAY_SECONDS, zone: isUnix ? 0 : undefined },
  }
}

/** The one order under which all the dates exist, `mixed` if neither. */
export function orderShownBy(dates: readonly WrittenDate[]) {
  const needsDay = dates.some((date) => Number.isNaN(date.monthFirst))
  const needsMonth = dates.some((date) => Number.isNaN(date.dayFirst))
  if (needsDay) return needsMonth ? 'mixed' : 'dayFirst'
  return needsMonth ? 'monthFirst' : undefined
}
