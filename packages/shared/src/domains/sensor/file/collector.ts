import { folded } from '../../common/folded'
import { refused } from '../errors'
import type { Channel } from './channels'
import { startsAnotherTable } from './header'
import type { Layout } from './layout'
import { Series } from './series'
import { Skips } from './skips'
import { isBlank, type Row, rowsOf } from './slices'
import { Timeline } from './timeline'
import { converted, valueIn } from './values'
import { meaningOf } from './words'

/** Leads two of a row's cells into a series. */
interface Route extends Pick<Channel, 'temp' | 'rh'> {
  readonly series: Series
  readonly temps: Numbers
}

/** Cells that were read before. A sensor has few different values. */
type Numbers = Map<string | undefined, number>

const MAX_SENSORS = 200
const MAX_NAMES = 5000
const MAX_REMEMBERED_VALUES = 50_000
const NONE = Number.NaN

function differIn(columns: readonly number[], a: Row, b: Row) {
  for (let i = 0; i < columns.length; i++) {
    const column = columns[i] as number
    if (a[column] !== b[column]) return true
  }
  return false
}

/** Sorts the rows of a file into one series per sensor. */
export class Collector {
  readonly skips = new Skips()
  readonly timeline: Timeline
  private readonly series = new Map<string, Series>()
  private readonly routes = new Map<string, Route[]>()
  private readonly rhs: Numbers = new Map()
  private remembered = 0
  private linesSeen = 0
  private lastUnreadableLine = 0

  constructor(readonly layout: Layout) {
    this.timeline = new Timeline(layout.zone)
  }

  take(text: string) {
    const { delimiter, headerLines, columns, date, clock, names } = this.layout
    const { timeline, skips, linesSeen } = this
    const rows = rowsOf(text, delimiter)
    const width = columns.length
    let routes = names.length === 0 ? this.routesFor([]) : undefined
    let named: Row = []
    for (let i = Math.max(0, headerLines - linesSeen); i < rows.length; i++) {
      const row = rows[i] as Row
      const line = linesSeen + i + 1
      const time =
        clock < 0 ? row[date] : `${row[date]} ${row[clock]?.trim() || '?'}`
      const stamp = time ? timeline.stampOf(time, line) : -1
      if (stamp < 0) {
        if (time && startsAnotherTable(row, columns, date))
          throw refused({ code: 'severalTables', line })
        if (!isBlank(row))
          skips.add('unreadableTime', line, row.join(delimiter))
      } else if (row.length > width && /^\s*-?\d/.test(row[width] ?? '')) {
        // A decimal comma without quotes has pushed the values aside.
        skips.add('extraCells', line, row.join(delimiter))
      } else {
        if (
          !routes ||
          (names.length > 0 &&
            differIn(names, row, named) &&
            !this.continues(row))
        ) {
          routes = this.routesFor(row)
          named = row
        }
        this.takeRow(row, line, stamp, routes)
      }
    }
    this.linesSeen += rows.length
  }

  /** The series that hold a value, in the file's order. */
  filled() {
    return [...this.series.values()].filter(({ count }) => count > 0)
  }

  /** Some loggers, and merged cells, name a sensor in its first row only. */
  private continues(row: Row) {
    const { names, value } = this.layout
    return value < 0 && names.every((index) => !row[index]?.trim())
  }

  private takeRow(row: Row, line: number, stamp: number, routes: Route[]) {
    let taken = false
    for (let i = 0; i < routes.length; i++) {
      const route = routes[i] as Route
      const temp =
        route.temp < 0
          ? NONE
          : (route.temps.get(row[route.temp]) ??
            this.numberIn(row[route.temp], line, route))
      const rh =
        route.rh < 0
          ? NONE
          : (this.rhs.get(row[route.rh]) ?? this.numberIn(row[route.rh], line))
      if (!temp && !rh && Number.isNaN(temp) && Number.isNaN(rh)) continue
      const { series } = route
      const place = series.count++
      if (place === series.lines.length) series.makeRoom()
      series.lines[place] = line
      series.stamps[place] = stamp
      series.temps[place] = temp
      series.rhs[place] = rh
      taken = true
    }
    if (taken || this.lastUnreadableLine === line) return
    const reason = routes.length > 0 ? 'noReading' : 'otherMeasure'
    this.skips.add(reason, line, row.join(this.layout.delimiter))
  }

  /** A temperature comes out in the unit of its series. */
  private numberIn(cell: string | undefined, line: number, route?: Route) {
    const { value, unit, unreadable } = valueIn(cell ?? '')
    if (unreadable) {
      this.skips.add('unreadableValue', line, cell ?? '')
      this.lastUnreadableLine = line
      return NONE
    }
    let number = value
    if (unit && route) {
      route.series.unit ??= unit
      number = converted(value, unit, route.series.unit)
    }
    const known = route?.temps ?? this.rhs
    if (this.remembered++ < MAX_REMEMBERED_VALUES) known.set(cell, number)
    return number
  }

  private routesFor(row: Row) {
    const { names, channels, value, columns } = this.layout
    const name = names.map((index) => row[index]?.trim() ?? '').join(' ')
    const known = this.routes.get(name)
    if (known) return known
    const routes = channels.map((channel, index) =>
      this.route(`${index} ${name}`, {
        ...channel,
        label: `${name} ${channel.label}`,
      })
    )
    const { role, label, unit } = meaningOf(name)
    if (value >= 0 && role === 'temp')
      routes.push(
        this.route(`- ${label}`, { label, unit, temp: value, rh: -1 })
      )
    if (value >= 0 && role === 'rh')
      routes.push(
        this.route(`- ${label}`, {
          label,
          unit: undefined,
          temp: -1,
          rh: value,
        })
      )
    this.routes.set(name, routes)
    if (this.series.size > MAX_SENSORS || this.routes.size > MAX_NAMES)
      throw refused({ code: 'tooManySensors', columns })
    return routes
  }

  private route(key: string, channel: Channel): Route {
    const { label, unit, temp, rh } = channel
    const { value } = this.layout
    const known = this.series.get(folded(key))
    if (unit && known?.unit && known.unit !== unit)
      return this.route(`${key} °${unit}`, channel)
    const logsChanges = value >= 0 && (temp === value || rh === value)
    const series = known ?? new Series(label, logsChanges, this.layout.unit)
    if (unit) series.unit = unit
    this.series.set(folded(key), series)
    return { series, temp, rh, temps: new Map() }
  }
}
