import { expect, test } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { trendOf } from '../trend'

test.each([
  [6.2, 6.8, 'up', undefined],
  [5, 5.5, 'up', 'toward'],
  [5, 6, 'up', 'toward'],
  [8, 6.1, 'down', 'toward'],
  [8, 7.5, 'down', 'toward'],
  [7, 7.1, 'up', 'away'],
  [5.5, 5, 'down', 'away'],
  [6.9, 5.9, 'down', 'away'],
  [5, 7.2, 'up', 'past'],
  [5, 5.001, 'steady', undefined],
])('pH %d to %d in 6–7 is %s, %s', (before, now, direction, heading) => {
  expect(
    trendOf('ph', [before, now], { min: 6, max: 7 }, STORED_UNITS)
  ).toEqual({ direction, heading })
})
