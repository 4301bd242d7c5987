import type { Problem } from '../common/problem'
import { round } from '../common/round'
import { isInBounds, QUANTITIES, type Quantity, toStored } from './quantities'
import type { Units } from './schema'

/**
 * What a number field holds: text as typed, in the unit shown, or a stored
 * value that nobody touched and that therefore never passes through a unit.
 */
export type NumberInput = string | number

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED =
  /^([+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/** Every number that a text can mean: none, one, or two for "1,250". */
function meaningsOf(typed: string): number[] {
  const text = typed.trim().replace(/^[−–]/, '-')
  const meanings = PLAIN.test(text) ? [Number(text.replace(',', '.'))] : []
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? []
  if (whole)
    meanings.push(Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}`))
  return meanings
}

/** Many meters show µS/cm, a thousand times the mS/cm that the field takes. */
const suggestionFor = (quantity: Quantity, shown: number, units: Units) =>
  quantity === 'ec' &&
  units.ecUnit === 'ms' &&
  shown >= 100 &&
  isInBounds('ec', shown / 1000)
    ? round(shown / 1000, 2)
    : undefined

/** The stored value of a field. An empty field has neither value nor problem. */
export function readNumber(
  input: NumberInput,
  quantity: Quantity,
  units: Units
): { value?: number; problem?: Problem } {
  if (typeof input === 'number') return { value: input }
  if (!input.trim()) return {}

  const meanings = meaningsOf(input)
  if (meanings.length === 0) return { problem: { code: 'notANumber' } }

  const fitting = QUANTITIES[quantity].whole
    ? meanings.filter(Number.isInteger)
    : meanings
  if (fitting[0] === undefined) return { problem: { code: 'notWhole' } }

  const options = fitting.filter((shown) =>
    isInBounds(quantity, toStored(quantity, shown, units))
  )
  if (options[0] === undefined) {
    const suggestion = suggestionFor(quantity, fitting[0], units)
    return { problem: { code: 'outOfBounds', quantity, suggestion } }
  }
  return options.length > 1
    ? { problem: { code: 'ambiguous', quantity, options } }
    : { value: toStored(quantity, options[0], units) }
}
