import type { Range } from '@fanleaf/shared/target/schema'
import { readNumber } from '@fanleaf/shared/units/number-input'
import {
  type Quantity,
  scaleOf,
  toShown,
} from '@fanleaf/shared/units/quantities'
import type { Units } from '@fanleaf/shared/units/schema'
import { cachedBy } from '@/utils/cached-by'

/** Stands where nothing was recorded. */
export const NO_VALUE = '—'

/** No line breaks between a value and its unit. */
export const withSymbol = (value: string | number, symbol: string) =>
  symbol ? `${value}\u00a0${symbol}` : `${value}`

export function numberFormats(locale: string, units: Units) {
  const grouped = cachedBy(
    (minimumFractionDigits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits,
        maximumFractionDigits: 4,
      })
  )
  const number = (value: number, leastDecimals = 0) =>
    grouped(leastDecimals).format(value)
  const decimalMark = number(1.5).includes(',') ? ',' : '.'
  const unit = (quantity: Quantity) => scaleOf(quantity, units).symbol
  const withUnit = (quantity: Quantity, text: string) =>
    withSymbol(text, unit(quantity))
  const value = (quantity: Quantity, stored: number) =>
    number(
      toShown(quantity, stored, units),
      scaleOf(quantity, units).decimals[0]
    )
  const range = (quantity: Quantity, { min, max }: Range) => {
    const [fewest, most] = scaleOf(quantity, units).decimals
    const decimals = fewest > 0 && most > 1 ? 1 : 0
    return [min, max]
      .map((end) => number(toShown(quantity, end, units), decimals))
      .join('–')
  }

  return {
    units,
    decimalMark,
    number,
    unit,
    withUnit,
    /** A stored value in the unit shown: "77.0". */
    value,
    /** The same with its unit: "77.0 °F". */
    measure: (quantity: Quantity, stored: number) =>
      withUnit(quantity, value(quantity, stored)),
    range,
    /** A number for a field: no grouping, and never readable as thousands. */
    editable(quantity: Quantity, shown: number) {
      const text = String(shown).replace('.', decimalMark)
      return readNumber(text, quantity, units).problem?.code === 'ambiguous'
        ? `${text}0`
        : text
    },
  }
}
