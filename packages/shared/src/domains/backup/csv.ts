import Papa from 'papaparse'
import { dayOf, instantOf } from '../calendar/moment'
import { pacer } from '../common/pace'
import {
  type CareKind,
  dosesOf,
  type Entry,
  type EntryType,
} from '../entry/schema'
import { ENTRY_NUMBERS, type EntryNumber } from '../entry/types'
import { growDayOn, phaseOn } from '../plant/history'
import type { GrowingPhase, Plant } from '../plant/schema'
import { METRICS, Metric } from '../reading/metrics'
import { type Quantity, scaleOf, toShown } from '../units/quantities'
import type { Units } from '../units/schema'
import { BATCH } from './format'

type NumberField = EntryNumber | (typeof METRICS)[Metric]['field']

type CsvColumn =
  | NumberField
  | 'date'
  | 'time'
  | 'plant'
  | 'day'
  | 'phase'
  | 'type'
  | 'product'
  | 'dosage'
  | 'careKind'
  | 'note'

/** The words and marks of the spreadsheet's language. */
export interface CsvStyle {
  readonly separator: ',' | ';'
  readonly decimalMark: '.' | ','
  /** Without the unit, which is added. */
  readonly header: (column: CsvColumn) => string
  readonly type: (type: EntryType) => string
  readonly phase: (phase: GrowingPhase) => string
  readonly careKind: (kind: CareKind) => string
}

interface CsvRow {
  readonly entry: Entry
  readonly plant: Plant
}

type Cell = string | number | undefined
type Column = readonly [header: string, cell: (row: CsvRow) => Cell]

const NUMBER_FIELDS = Object.entries({
  ...ENTRY_NUMBERS,
  ...Object.fromEntries(Metric.literals.map((m) => [METRICS[m].field, m])),
}) as [NumberField, Quantity][]

/** PapaParse's own pattern misses a formula that runs over several lines. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/

function columnsOf(doseCount: number, units: Units, style: CsvStyle): Column[] {
  const { header } = style
  const measured = (
    label: string,
    quantity: Quantity,
    storedIn: (entry: Entry) => number | undefined
  ): Column => {
    const { symbol } = scaleOf(quantity, units)
    return [
      symbol ? `${label} (${symbol})` : label,
      ({ entry }) => {
        const stored = storedIn(entry)
        return stored === undefined ? stored : toShown(quantity, stored, units)
      },
    ]
  }
  const doses = Array.from({ length: doseCount }, (_, index): Column[] => {
    const number = doseCount > 1 ? ` ${index + 1}` : ''
    return [
      [header('product') + number, (row) => dosesOf(row.entry)[index]?.product],
      measured(
        header('dosage') + number,
        'dosage',
        (entry) => dosesOf(entry)[index]?.dosageMlPerL
      ),
    ]
  })

  return [
    [header('date'), ({ entry }) => dayOf(entry.at)],
    [header('time'), ({ entry }) => entry.at.slice(11, 16)],
    [header('plant'), ({ plant }) => plant.name],
    [header('day'), ({ entry, plant }) => growDayOn(plant, dayOf(entry.at))],
    [
      header('phase'),
      ({ entry, plant }) => style.phase(phaseOn(plant, dayOf(entry.at))),
    ],
    [header('type'), ({ entry }) => style.type(entry.type)],
    ...NUMBER_FIELDS.map(([field, quantity]) =>
      measured(header(field), quantity, (entry) => entry[field])
    ),
    ...doses.flat(),
    [
      header('careKind'),
      ({ entry }) => entry.careKind && style.careKind(entry.careKind),
    ],
    [header('note'), ({ entry }) => entry.note],
  ]
}

/** One line per entry, oldest first, in pieces of UTF-8. */
export async function* writeCsv(
  rows: readonly CsvRow[],
  units: Units,
  style: CsvStyle
) {
  const doseCount = rows.reduce(
    (most, { entry }) => Math.max(most, dosesOf(entry).length),
    1
  )
  const columns = columnsOf(doseCount, units, style)
  const asNumber = { delimiter: style.separator }
  const asText = { ...asNumber, escapeFormulae: FORMULA }
  // Cell by cell, since "-2,5" is a number in one column and a note in another.
  const written = (cell: Cell) => {
    if (cell === undefined) return ''
    return typeof cell === 'number'
      ? Papa.unparse([[`${cell}`.replace('.', style.decimalMark)]], asNumber)
      : Papa.unparse([[cell]], asText)
  }
  const line = (cells: readonly Cell[]) =>
    `${cells.map(written).join(style.separator)}\r\n`

  const sorted = rows
    .map((row) => ({ row, instant: instantOf(row.entry.at) }))
    .sort((a, b) => a.instant - b.instant)
  const utf8 = new TextEncoder()
  const pause = pacer()
  // Excel reads UTF-8 only after a byte order mark.
  yield utf8.encode(`\ufeff${line(columns.map(([header]) => header))}`)
  for (let from = 0; from < sorted.length; from += BATCH) {
    const lines = sorted
      .slice(from, from + BATCH)
      .map(({ row }) => line(columns.map(([, cell]) => cell(row))))
    yield utf8.encode(lines.join(''))
    await pause()
  }
}
