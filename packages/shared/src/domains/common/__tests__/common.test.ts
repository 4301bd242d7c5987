import fc from 'fast-check'
import { expect, test } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { formReader } from '../form-reader'
import { round, scaled } from '../round'

test('a half rounds away from zero, however floats hold it', () => {
  expect([round(1.005, 2), round(-1.005, 2), round(-0.004, 2)]).toEqual([
    1.01, -1.01, 0,
  ])
  fc.assert(
    fc.property(fc.nat(10_000_000), (hundredths) => {
      const half = Number(`${hundredths}5e-3`)
      expect(scaled(half, 2)).toBe(hundredths + 1)
      expect(scaled(-half, 2)).toBe(-hundredths - 1)
      expect(scaled(Number(`${hundredths}49e-4`), 2)).toBe(hundredths)
    })
  )
})

test('a form gives trimmed text, and nothing for an empty optional field', () => {
  const read = formReader(STORED_UNITS)
  const value = [
    read.name('name', ' Tent '),
    read.note('note', ' \n'),
    read.optionalNumber('ph', 'ph', ' '),
  ]
  expect(read.result(value)).toEqual({
    value: ['Tent', undefined, undefined],
    problems: {},
  })
})

test('a form with problems gives the first of each field, and no value', () => {
  const read = formReader(STORED_UNITS)
  read.name('blank', ' ')
  read.name('long', 'x'.repeat(121))
  read.note('note', 'x'.repeat(10_001))
  read.number('ph', 'ph', 'six')
  expect(read.result('value')).toEqual({
    value: undefined,
    problems: {
      blank: { code: 'required' },
      long: { code: 'tooLong', limit: 120 },
      note: { code: 'tooLong', limit: 10_000 },
      ph: { code: 'notANumber' },
    },
  })
})
