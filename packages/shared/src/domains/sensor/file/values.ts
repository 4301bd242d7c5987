import { QUANTITIES, scaleOf } from '../../units/quantities'
import { STORED_UNITS } from '../../units/schema'
import type { PreviewSensor, Question, TempUnit } from '../preview'
import { type Measure, type Series, valueAt } from './series'
import { unitIn } from './words'

interface CellValue {
  readonly value: number
  readonly unit?: TempUnit
  /** Neither a number nor a way to say that there is none. */
  readonly unreadable?: boolean
}

const NUMBER =
  /^'?([+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?)\s*(%\s?(?:r[hf])?|Â?[°o\ufffd]?\s?[cf])?$/i
const MISSING = /^(?:[-–—.]*|n\/?a|nan|null|none|unavailable|unknown)$/i
const MAX_NUMBER_LENGTH = 40

export function valueIn(cell: string): CellValue {
  const text = cell.normalize('NFKC').replace('−', '-').trim()
  const match = text.length <= MAX_NUMBER_LENGTH && NUMBER.exec(text)
  if (!match) return { value: Number.NaN, unreadable: !MISSING.test(text) }
  return {
    value: Number(match[1]?.replace(',', '.')),
    unit: match[2] ? unitIn(match[2]) : undefined,
  }
}

export const tempScale = (tempUnit: TempUnit) =>
  scaleOf('temp', { ...STORED_UNITS, tempUnit })

export function converted(value: number, from: TempUnit, to: TempUnit) {
  if (from === to) return value
  const source = tempScale(from)
  const target = tempScale(to)
  return (
    ((value - source.offset) / source.factor) * target.factor + target.offset
  )
}

const FREEZING_F = tempScale('F').offset
const HOTTEST_C = QUANTITIES.temp.max

const MAX_PROBES = 2000

/** Nothing grows mostly below 32 °F, or mostly above 50 °C. */
function unitShownBy(measure: Measure, first: number) {
  // An odd step also meets the temperatures where measures take turns.
  const step = Math.floor((measure.ids.length - first) / MAX_PROBES) | 1
  const probes: number[] = []
  for (let row = first; row < measure.ids.length; row += step) {
    const temp = valueAt(measure, row)
    if (Number.isFinite(temp)) probes.push(temp)
  }
  const low = probes.filter((temp) => temp < FREEZING_F).length / probes.length
  const high = probes.filter((temp) => temp > HOTTEST_C).length / probes.length
  if (low > 0.5 && high < 0.05) return 'C'
  return high > 0.5 && low < 0.05 ? 'F' : undefined
}

export type SettledUnit = Pick<PreviewSensor, 'unit' | 'unitFrom'>

/** A series' unit, or the question if the file leaves it open. */
export function unitOf(
  series: Series,
  answer: TempUnit | undefined
): SettledUnit | Question {
  const { unit, lines, temp } = series
  const id = temp.values.findIndex(Number.isFinite)
  if (id < 0) return {}
  const first = temp.ids.indexOf(id)
  const shown = unitShownBy(temp, first)
  const contradicted = unit === 'C' && shown === 'F'
  if (unit && !contradicted) return { unit, unitFrom: 'file' }
  if (answer) return { unit: answer, unitFrom: 'answer' }
  if (shown && !unit) return { unit: shown, unitFrom: 'values' }
  return {
    code: 'tempUnit',
    line: lines[first] ?? 0,
    text: `${temp.values[id]}`,
  }
}
