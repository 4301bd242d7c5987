import { anyStored, anyUnits } from '@test/fixtures/arbitrary-values'
import * as Schema from 'effect/Schema'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { readNumber } from '../number-input'
import { Measured, QUANTITIES, toShown } from '../quantities'
import { unitsFor } from '../regional'
import { STORED_UNITS } from '../schema'

const read = (quantity, text, units = {}) =>
  readNumber(text, quantity, { ...STORED_UNITS, ...units })

test.each([
  ['ph', '6,2', 6.2],
  ['ph', ' 6.2\u00a0', 6.2],
  ['ph', '6.', 6],
  ['ph', '0', 0],
  ['ph', '14', 14],
  ['ec', ',8', 0.8],
  ['ec', '1.250', 1.25],
  ['temp', '−2,5', -2.5],
  ['amount', '1 250', 1250],
  ['amount', '1.250,5', 1250.5],
  ['amount', '1,250.5', 1250.5],
  ['amount', '0.250', 0.25],
  ['ppfd', '3000', 3000],
  ['watts', '1,200', 1200],
])('%s typed "%s" is %d', (quantity, text, value) => {
  expect(read(quantity, text)).toEqual({ value })
})

test.each(['.', '-', '6,2,1', '6.2.', '1e1', '0x5', 'Infinity', '6 2'])(
  '"%s" is no number',
  (text) => {
    expect(read('ph', text)).toEqual({ problem: { code: 'notANumber' } })
  }
)

test.each([
  ['amount', '1,250'],
  ['amount', '1.250'],
  ['ppfd', '1,250'],
])('%s typed "%s" asks which is meant', (quantity, text) => {
  expect(read(quantity, text)).toEqual({
    problem: { code: 'ambiguous', quantity, options: [1.25, 1250] },
  })
})

test.each([
  ['ph', '-0.1', '14.1'],
  ['ec', '-0.1', '10.1'],
  ['rh', '-1', '120'],
  ['temp', '-10.1', '50.1'],
  ['hours', '-1', '24.5'],
  ['ppfd', '-1', '3001'],
  ['amount', '0', '-5'],
  ['dosage', '0', '-5'],
])('%s refuses %s and %s', (quantity, ...texts) => {
  for (const text of texts)
    expect(read(quantity, text).problem.code).toBe('outOfBounds')
})

test('days are whole', () => {
  expect(read('days', '6.5').problem.code).toBe('notWhole')
})

test('an EC typed in µS/cm is refused with the likely value', () => {
  expect(read('ec', '1400').problem).toMatchObject({ suggestion: 1.4 })
})

test.each([
  ['temp', { tempUnit: 'F' }, 77, 25],
  ['leafOffset', { tempUnit: 'F' }, -1.8, -1],
  ['amount', { volumeUnit: 'gal' }, 1, 3785.41],
  ['amount', { volumeUnit: 'l' }, 1.25, 1250],
  ['dosage', { dosageUnit: 'perGal' }, 5, 1.3209],
  ['ec', { ecUnit: 'ppm500' }, 700, 1.4],
  ['ec', { ecUnit: 'ppm700' }, 980, 1.4],
  ['weight', { weightUnit: 'oz' }, 1, 28.3495],
])('%s in %j: %d is stored as %d', (quantity, units, shown, stored) => {
  expect(read(quantity, String(shown), units)).toEqual({ value: stored })
  expect(toShown(quantity, stored, { ...STORED_UNITS, ...units })).toBe(shown)
})

describe.each(Object.keys(QUANTITIES))('%s, in any units', (quantity) => {
  test('shows again as it was typed', () => {
    fc.assert(
      fc.property(anyStored(quantity), anyUnits, (stored, units) => {
        const shown = toShown(quantity, stored, units)
        const { value } = read(quantity, String(shown).replace('.', ','), units)
        fc.pre(value !== undefined)
        expect(toShown(quantity, value, units)).toBe(shown)
      })
    )
  })

  test('takes the maximum that its error message names', () => {
    fc.assert(
      fc.property(anyUnits, (units) => {
        const shown = toShown(quantity, QUANTITIES[quantity].max, units)
        expect(read(quantity, String(shown), units).problem).toBeUndefined()
      })
    )
  })

  test('gives a problem or a value that can be stored', () => {
    const isStorable = Schema.is(Measured(quantity))
    const keys = fc.string({
      unit: fc.constantFrom(...'00123456789.,-'),
      minLength: 1,
      maxLength: 6,
    })
    fc.assert(
      fc.property(keys, anyUnits, (text, units) => {
        const { value, problem } = read(quantity, text, units)
        expect(isStorable(value)).toBe(problem === undefined)
      })
    )
  })
})

test('a new diary starts with the units of its region', () => {
  const region = { temperatureUnit: null, measurementSystem: null }
  expect(unitsFor({ ...region, regionCode: 'DE' })).toEqual(STORED_UNITS)
  expect(
    unitsFor({ ...region, regionCode: 'US', measurementSystem: 'metric' })
  ).toEqual(STORED_UNITS)
  expect(
    unitsFor({ ...region, regionCode: 'US', temperatureUnit: 'fahrenheit' })
  ).toMatchObject({ tempUnit: 'F', volumeUnit: 'gal' })
})
