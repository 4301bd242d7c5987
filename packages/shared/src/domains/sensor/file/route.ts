import type { Channel } from './channels'
import { newId, type Series } from './series'
import type { Skips } from './skips'
import type { Row } from './slices'
import { converted, valueIn } from './values'

/** Leads a row's cells into their series, and says whether they held a value. */
export type Route = (row: Row, line: number, stamp: number) => boolean

export const NOWHERE: Route = () => false

export const both =
  (a: Route, b: Route): Route =>
  (row, line, stamp) => {
    const taken = a(row, line, stamp)
    return b(row, line, stamp) || taken
  }

/** What all the routes of a file share. */
export interface Tally {
  readonly skips: Skips
  remembered: number
  lastUnreadableLine: number
}

const MAX_REMEMBERED_VALUES = 100_000

export function routeInto(
  series: Series,
  channel: Channel,
  tally: Tally
): Route {
  const { temp: tempColumn, rh: rhColumn } = channel
  const { lines, stamps } = series
  const [temps, rhs] = [series.temp.ids, series.rh.ids]
  const tempIds = new Map<string | undefined, number>()
  const rhIds = new Map(tempIds)

  /** A temperature is kept in the unit of its series. */
  function learn(role: 'temp' | 'rh', row: Row, line: number) {
    const cell = row[channel[role]]
    const { value, unit, unreadable } = valueIn(cell ?? '')
    if (unreadable) {
      tally.skips.add('unreadableValue', line, cell ?? '')
      tally.lastUnreadableLine = line
      return 0
    }
    let number = value
    if (unit && role === 'temp') {
      series.unit ??= unit
      number = converted(value, unit, series.unit)
    }
    const id = Number.isNaN(number) ? 0 : newId(series[role], number)
    const known = role === 'temp' ? tempIds : rhIds
    if (tally.remembered++ < MAX_REMEMBERED_VALUES) known.set(cell, id)
    return id
  }

  return (row, line, stamp) => {
    const temp =
      tempColumn < 0
        ? 0
        : (tempIds.get(row[tempColumn]) ?? learn('temp', row, line))
    const rh =
      rhColumn < 0 ? 0 : (rhIds.get(row[rhColumn]) ?? learn('rh', row, line))
    if (!temp && !rh) return false
    const place = lines.length
    lines[place] = line
    stamps[place] = stamp
    temps[place] = temp
    rhs[place] = rh
    return true
  }
}
