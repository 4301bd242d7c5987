import fc from 'fast-check'
import { expect, test } from 'vitest'
import { defaultRange } from '../../target/defaults'
import { STORED_UNITS } from '../../units/schema'
import { vpdOf } from '../formulas'
import { humidityWindowOf } from '../humidity-window'
import { verdictOf } from '../verdict'

const FLOWERING = {
  rh: defaultRange('rh', 'flowering', 'soil'),
  vpd: defaultRange('vpd', 'flowering', 'soil'),
}

test.each([
  [25, 0, { min: 53, max: 55 }],
  [25, -2, { min: 42, max: 55 }],
  [20, 0, { min: 40, max: 55 }],
  [28, 0, undefined],
])('in flowering at %d °C, leaf offset %d', (tempC, leafOffsetC, expected) => {
  expect(
    humidityWindowOf({ tempC, leafOffsetC }, FLOWERING, STORED_UNITS)
  ).toEqual(expected)
})

test('a window between two whole percents is given in tenths', () => {
  const targets = { ...FLOWERING, rh: { min: 40, max: 52.8 } }
  expect(humidityWindowOf({ tempC: 25 }, targets, STORED_UNITS)).toEqual({
    min: 52.5,
    max: 52.8,
  })
})

test('all of a window is green twice, and without one nothing is', () => {
  const steps = (min, max, per) =>
    fc.integer({ min: min * per, max: max * per }).map((step) => step / per)
  const range = (low, high, width, per) =>
    fc
      .tuple(steps(low, high, per), steps(1 / per, width, per))
      .map(([min, span]) => ({ min, max: min + span }))
  const tenths = Array.from({ length: 1001 }, (_, step) => step / 10)

  fc.assert(
    fc.property(
      fc.record({ tempC: steps(10, 35, 10), leafOffsetC: steps(-3, 1, 10) }),
      fc.record({ rh: range(30, 70, 25, 10), vpd: range(0, 2, 1, 100) }),
      (air, targets) => {
        const isGreen = (metric, value) =>
          verdictOf(metric, value, targets[metric], STORED_UNITS) === 'inRange'
        const green = tenths.filter(
          (rh) =>
            isGreen('rh', rh) &&
            isGreen('vpd', vpdOf(air.tempC, rh, air.leafOffsetC))
        )
        const found = humidityWindowOf(air, targets, STORED_UNITS)
        expect(found !== undefined).toBe(green.length > 0)
        const isInside = (rh) => rh >= found?.min && rh <= found?.max
        expect(green.filter(isInside)).toEqual(tenths.filter(isInside))
        expect(green.filter(Number.isInteger).every(isInside)).toBe(true)
      }
    )
  )
})
