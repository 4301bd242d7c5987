import { folded } from '../../common/folded'
import { refused } from '../errors'
import type { Channel } from './channels'
import { startsAnotherTable } from './header'
import type { Layout } from './layout'
import { both, NOWHERE, type Route, routeInto, type Tally } from './route'
import { Series } from './series'
import { Skips } from './skips'
import { isBlank, type Row, rowsOf } from './slices'
import { Timeline } from './timeline'
import { meaningOf } from './words'

const MAX_SENSORS = 200
const MAX_NAMES = 5000

const differIn = (columns: readonly number[], a: Row, b: Row) =>
  columns.some((column) => a[column] !== b[column])

/** Sorts the rows of a file into one series per sensor. */
export class Collector implements Tally {
  readonly skips = new Skips()
  remembered = 0
  lastUnreadableLine = 0
  readonly timeline: Timeline
  private readonly series = new Map<string, Series>()
  private readonly routes = new Map<string, Route>()
  private linesSeen = 0

  constructor(readonly layout: Layout) {
    this.timeline = new Timeline(layout.zone)
  }

  take(text: string) {
    const { delimiter, headerLines, columns, date, clock, names } = this.layout
    const { timeline, skips, linesSeen } = this
    const rows = rowsOf(text, delimiter)
    const width = columns.length
    const [name = -1, ...moreNames] = names
    const hasMoreNames = moreNames.length > 0
    let route = name < 0 ? this.routeFor([]) : undefined
    let named: Row = []
    const count = rows.length
    for (let i = Math.max(0, headerLines - linesSeen); i < count; i++) {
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
        const isRenamed =
          name >= 0 &&
          (row[name] !== named[name] ||
            (hasMoreNames && differIn(moreNames, row, named)))
        if (!route || (isRenamed && !this.continues(row))) {
          route = this.routeFor(row)
          named = row
        }
        if (route(row, line, stamp) || this.lastUnreadableLine === line)
          continue
        const reason = route === NOWHERE ? 'otherMeasure' : 'noReading'
        skips.add(reason, line, row.join(delimiter))
      }
    }
    this.linesSeen += count
  }

  /** The series that hold a value, in the file's order. */
  filled() {
    return [...this.series.values()].filter(({ lines }) => lines.length > 0)
  }

  /** Some loggers, and merged cells, name a sensor in its first row only. */
  private continues(row: Row) {
    const { names, value } = this.layout
    return value < 0 && names.every((index) => !row[index]?.trim())
  }

  private routeFor(row: Row) {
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
    const route = routes.length > 0 ? routes.reduce(both) : NOWHERE
    this.routes.set(name, route)
    if (this.series.size > MAX_SENSORS || this.routes.size > MAX_NAMES)
      throw refused({ code: 'tooManySensors', columns })
    return route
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
    return routeInto(series, channel, this)
  }
}
