import { anyStored, anyUnits } from '@test/fixtures/arbitrary-values'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { DEFAULT_TARGETS } from '../../target/defaults'
import { isInBounds, toShown, toStored } from '../../units/quantities'
import { STORED_UNITS } from '../../units/schema'
import { dliOf, vpdOf } from '../formulas'
import { scoreOf } from '../score'
import { verdictOf } from '../verdict'

describe('the formulas', () => {
  test.each([
    [0, 'C', 1.58],
    [-1, 'C', 1.4],
    [-2, 'C', 1.23],
    [-2, 'F', 1.38],
  ])(
    '25 °C and half humidity, leaf offset %d °%s: %d kPa',
    (offset, tempUnit, vpd) => {
      expect(
        vpdOf(
          25,
          50,
          toStored('leafOffset', offset, { ...STORED_UNITS, tempUnit })
        )
      ).toBe(vpd)
    }
  )

  test('PPFD 600 over 18 hours is DLI 38.9', () => {
    expect(dliOf(600, 18)).toBe(38.9)
  })

  test('give a value that can be stored for any valid input', () => {
    const inputs = ['temp', 'rh', 'leafOffset', 'ppfd', 'hours'].map(anyStored)
    fc.assert(
      fc.property(...inputs, (temp, rh, offset, ppfd, hours) => {
        expect(isInBounds('vpd', vpdOf(temp, rh, offset))).toBe(true)
        expect(isInBounds('dli', dliOf(ppfd, hours))).toBe(true)
      }),
      {
        examples: [
          [50, 0, 10, 3000, 24],
          [25, 100, -10, 0, 0],
        ],
      }
    )
  })
})

describe('the traffic light', () => {
  test.each([
    [1.55, 1, 1.5, 'littleHigh'],
    [0.95, 1, 1.5, 'littleLow'],
    [0.36, 0.4, 0.8, 'littleLow'],
    [1.24, 0.8, 1.2, 'littleHigh'],
    [0.76, 0.8, 1.2, 'littleLow'],
    [0.72, 0.8, 1.6, 'littleLow'],
    [1.58, 1, 1.5, 'tooHigh'],
    [1.504, 1, 1.5, 'inRange'],
  ])('for %d in %d–%d is %s', (value, min, max, verdict) => {
    for (const metric of ['vpd', 'ec'])
      expect(verdictOf(metric, value, { min, max }, STORED_UNITS)).toBe(verdict)
  })

  test('is green at the ends of any range, and amber up to a tenth beyond', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 60, max: 800 }),
        fc.integer({ min: 1, max: 50 }),
        (min, tenth) => {
          const max = min + 10 * tenth
          const judge = (hundredths) =>
            verdictOf(
              'ph',
              hundredths / 100,
              { min: min / 100, max: max / 100 },
              STORED_UNITS
            )
          expect(
            [min - tenth - 1, min - tenth, min - 1, min].map(judge)
          ).toEqual(['tooLow', 'littleLow', 'littleLow', 'inRange'])
          expect(
            [max, max + 1, max + tenth, max + tenth + 1].map(judge)
          ).toEqual(['inRange', 'littleHigh', 'littleHigh', 'tooHigh'])
        }
      )
    )
  })

  test('is green for a range’s end typed as any unit shows it', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...DEFAULT_TARGETS),
        anyUnits,
        (target, units) => {
          for (const end of [target.min, target.max]) {
            const typed = toStored(
              target.metric,
              toShown(target.metric, end, units),
              units
            )
            expect(verdictOf(target.metric, typed, target, units)).toBe(
              'inRange'
            )
          }
        }
      )
    )
  })
})

describe('the score', () => {
  const readings = (counts) =>
    Object.entries(counts).flatMap(([verdict, count]) =>
      Array(count).fill({ verdict })
    )

  test.each([
    [{ inRange: 6 }, 100, 'green'],
    [{ inRange: 7, littleLow: 3 }, 85, 'green'],
    [{ inRange: 5, tooHigh: 1 }, 83, 'amber'],
    [{ inRange: 3, tooLow: 2 }, 60, 'amber'],
    [{ inRange: 1, littleHigh: 5 }, 58, 'red'],
    [{ tooLow: 1 }, 0, 'red'],
  ])('of %j is %i, %s', (counts, value, light) => {
    expect(scoreOf(readings(counts))).toMatchObject({ value, light })
  })

  test('names its causes, worst first', () => {
    expect(
      scoreOf(readings({ littleLow: 1, inRange: 1, tooHigh: 1 })).causes
    ).toEqual(readings({ tooHigh: 1, littleLow: 1 }))
  })

  test('is absent without readings', () => {
    expect(scoreOf([])).toBeUndefined()
  })
})
