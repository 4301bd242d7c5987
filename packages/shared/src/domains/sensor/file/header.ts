import type { Column } from '../preview'
import { countedTime, dateIn } from './dates'
import { isBlank, type Row, rowsOf } from './slices'
import { meaningOf, unitIn } from './words'

/** The top of a file, split at its row of column names. */
export interface Head {
  readonly delimiter: string
  readonly preamble: readonly Row[]
  readonly header: Row
  /** The first rows below the header that aren't blank. */
  readonly sample: readonly Row[]
  /** How many lines precede those rows. */
  readonly lines: number
}

const DELIMITERS = [',', ';', '\t', '|']
const HEAD_LINES = 150
const SAMPLE_ROWS = 12
const MAX_COLUMNS = 200

const holdsTime = (row: Row) =>
  row.some((cell) => cell.length >= 5 && (countedTime(cell) ?? dateIn(cell)))

const isNumber = (cell: string) => /^\s*-?\d+([.,]\d+)?\s*$/.test(cell)

const namesTime = (cell: string) => meaningOf(cell).role === 'time'

/** Whether a row repeats the header's time column above other measures or units. */
export function startsAnotherTable(
  row: Row,
  columns: readonly Column[],
  date: number
) {
  const repeats = (index: number) =>
    (columns[index]?.header ?? '')
      .toLowerCase()
      .includes((row[index] ?? '').trim().toLowerCase())
  return (
    repeats(date) &&
    namesTime(row[date] ?? '') &&
    columns.some(({ role }, index) => role !== 'ignored' && !repeats(index))
  )
}

/** A preamble names times and measures too, but fewer, and no table follows it. */
function scoreOf(row: Row, next: Row | undefined) {
  const roles = new Set([...new Set(row)].map((cell) => meaningOf(cell).role))
  roles.delete('ignored')
  const filled = row.filter((cell) => cell.trim() !== '').length
  if (filled < 2) return roles.size / 2
  return 1 + roles.size * 2 + (next && holdsTime(next) ? 1 : 0)
}

/** Names that repeat are told apart by a row of group names above them. */
function grouped(header: Row, above: Row = []) {
  const names = header.filter((cell) => cell.trim() !== '')
  if (new Set(names).size === names.length) return header
  let group = ''
  return header.map((cell, index) => {
    group = above[index] || group
    return `${group} ${cell}`
  })
}

const isUnitsRow = (row: Row) =>
  !row.some((cell) => /^\W*\d/.test(cell)) &&
  row.some((cell) => cell.includes('%') || unitIn(cell))

function headWith(text: string, delimiter: string) {
  const rows = rowsOf(text, delimiter)
    .map((row, index) => ({ row: row.slice(0, MAX_COLUMNS), line: index + 1 }))
    .filter(({ row }) => !isBlank(row))
  let best = { place: -1, score: 0 }
  let dataRows = 0
  for (const [place, { row }] of rows.entries()) {
    if (holdsTime(row) || row.some(isNumber)) {
      // Without a header, the separator that splits the rows is the best one.
      if (best.place < 0 && row.some(isNumber)) best.score = 1 - 1 / row.length
      if (holdsTime(row) && ++dataRows > SAMPLE_ROWS) break
      continue
    }
    const [first = ''] = row
    const isSecondTable =
      dataRows > 0 && first === rows[best.place]?.row[0] && namesTime(first)
    if (isSecondTable) break
    const score = scoreOf(row, rows[place + 1]?.row)
    if (score > best.score) best = { place, score }
  }
  const cells = rows.map(({ row }) => row)
  const { place } = best
  const names = cells[place] ?? (cells[0] ?? []).map(() => '')
  const next = cells[place + 1] ?? []
  const units = place >= 0 && isUnitsRow(next) ? next : undefined
  const end = units ? place + 1 : place
  const head: Head = {
    delimiter,
    preamble: cells.slice(0, Math.max(0, place)),
    header: grouped(names, cells[place - 1]).map((name, index) =>
      units?.[index] ? `${name} (${units[index]})` : name
    ),
    sample: cells.slice(end + 1, end + 1 + SAMPLE_ROWS),
    lines: rows[end]?.line ?? 0,
  }
  return { head, score: best.score }
}

/**
 * Finds the separator and the header together. PapaParse's own guess counts
 * fields, which titles and decimal commas mislead.
 */
export function headOf(text: string): Head {
  const top = text.split('\n', HEAD_LINES).join('\n')
  return DELIMITERS.filter((each) => each === ',' || top.includes(each))
    .map((delimiter) => headWith(top, delimiter))
    .reduce((best, next) => (next.score > best.score ? next : best)).head
}
