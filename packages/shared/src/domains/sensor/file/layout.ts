import { refused } from '../errors'
import type {
  Answers,
  Column,
  ColumnRole,
  DayOrder,
  TempUnit,
} from '../preview'
import { type Channel, channelsOf, type Field } from './channels'
import { clockIn, zoneIn } from './clocks'
import { countedTime, dateIn } from './dates'
import type { Head } from './header'
import { statedAbove } from './preamble'
import { valueIn } from './values'
import { dayOrderIn, isDecoy, meaningOf, namesKind, unitIn } from './words'

/** Where a file keeps what. Column numbers are -1 where there is none. */
export interface Layout {
  readonly delimiter: string
  readonly headerLines: number
  readonly columns: readonly Column[]
  readonly date: number
  readonly clock: number
  readonly value: number
  readonly names: readonly number[]
  readonly channels: readonly Channel[]
  readonly device: string
  readonly unit: TempUnit | undefined
  readonly dayOrder: DayOrder | undefined
  readonly zone: number | undefined
}

/** Some loggers head their row numbers with their own name, such as "Tent Temp". */
const numbersRows = (cells: readonly string[]) =>
  cells.length > 1 &&
  cells.every((cell, place) => valueIn(cell).value === place + 1)

function fieldsOf({ header, sample }: Head, roles: Answers['roles']): Field[] {
  const cellsOf = (index: number) =>
    sample.map((row) => row[index]?.trim() ?? '').filter(Boolean)
  const meanings = header.map((text, index) => {
    const meaning = meaningOf(text)
    const isMeasure = meaning.role === 'temp' || meaning.role === 'rh'
    const isCounter = isMeasure && !meaning.unit && numbersRows(cellsOf(index))
    return isCounter ? meaningOf('') : meaning
  })
  const has = (role: ColumnRole) =>
    meanings.some((meaning, index) => (roles?.[index] ?? meaning.role) === role)
  return meanings.map((meaning, index) => {
    const text = (header[index] ?? '').trim()
    const cells = cellsOf(index)
    const unit = meaning.unit ?? unitIn(cells[0] ?? '')
    let { role } = meaning
    if (role === 'ignored' && has('value') && namesKind(text)) role = 'sensor'
    else if (
      role === 'ignored' &&
      meaning.unit &&
      !has('temp') &&
      !isDecoy(text)
    )
      role = 'temp'
    const chosen = roles?.[index]
    return {
      ...meaning,
      index,
      header: text,
      cells,
      unit,
      role: chosen ?? role,
      chosen: chosen !== undefined,
    }
  })
}

function hasTimeOfDay(cell: string) {
  const date = dateIn(cell)
  const clock = date
    ? clockIn(cell.slice(date.text.length))
    : countedTime(cell)?.clock
  return clock !== undefined && clock.seconds > 0
}

/** Headers say where to look first, and the cells decide. */
function timeFieldsOf(fields: readonly Field[]) {
  const named = fields
    .filter((field) => field.role === 'time')
    .sort((a, b) => +b.chosen - +a.chosen)
  const candidates = [
    ...named,
    ...fields.filter((field) => field.role !== 'time' && !field.chosen),
  ]
  const dated = candidates.filter(({ role, cells }) =>
    cells.some((cell) => dateIn(cell) ?? (role === 'time' && countedTime(cell)))
  )
  const [date = named[0]] = dated
  if (date?.cells.some(hasTimeOfDay)) return { date }
  const clocks = candidates.filter(({ role, cells }) =>
    cells.some(
      (cell) => (role === 'time' || cell.includes(':')) && clockIn(` ${cell}`)
    )
  )
  if (date && clocks[0] === date) {
    // 03.11.26 is a date only if another column has the time of day.
    const clock = clocks.find(({ cells }) => cells.join().includes(':'))
    return clock && clock !== date ? { date, clock } : {}
  }
  if (clocks[0]) return { date, clock: clocks[0] }
  const full = dated.find(({ cells }) => cells.some(hasTimeOfDay))
  if (full) return { date: full }
  // An unreadable time of day has to be reported, not taken for midnight.
  return {
    date,
    clock: named.find((field) => field !== date && !dated.includes(field)),
  }
}

export function layoutOf(head: Head, roles: Answers['roles']): Layout {
  const fields = fieldsOf(head, roles)
  const { date, clock } = timeFieldsOf(fields)
  const others = fields.filter((field) => field !== date && field !== clock)
  const channels = channelsOf(others)
  const names = others.filter((field) => field.role === 'sensor')
  const value = names[0] && others.find((field) => field.role === 'value')

  const roleOf = (field: Field): ColumnRole => {
    if (!others.includes(field)) return 'time'
    const isRead =
      field === value ||
      names.includes(field) ||
      channels.some(
        ({ temp, rh }) => temp === field.index || rh === field.index
      )
    return isRead ? field.role : 'ignored'
  }
  const columns = fields.map((field) => ({
    header: field.header,
    role: roleOf(field),
    example: field.cells[0] ?? '',
  }))
  if (channels.length === 0 && !value)
    throw refused({ code: date ? 'noMeasureColumn' : 'notSensorFile', columns })
  if (!date) throw refused({ code: 'noTimeColumn', columns })

  const above = statedAbove(head)
  return {
    ...above,
    delimiter: head.delimiter,
    headerLines: head.lines,
    columns,
    date: date.index,
    clock: clock?.index ?? -1,
    value: value?.index ?? -1,
    names: names.map((field) => field.index),
    channels,
    dayOrder: dayOrderIn(date.header) ?? above.dayOrder,
    zone: zoneIn(`${date.header} ${clock?.header ?? ''}`) ?? above.zone,
  }
}
