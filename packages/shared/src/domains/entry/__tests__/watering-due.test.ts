import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { expect, test } from 'vitest'
import { digestOf } from '../digest'
import { thirstOf } from '../watering-due'

const thirst = (entries, plant = {}, grow = { waterEveryDays: 3 }) =>
  thirstOf(
    {
      grow: aGrow(grow),
      plant: aPlant(plant),
      digest: digestOf(entries.map(anEntry)),
    },
    '2026-03-30'
  )
const on = (day, fields) => ({
  at: `2026-03-${day}T23:50:00.000-10:00`,
  ...fields,
})

test('water is due by calendar days, across a clock change', () => {
  expect(thirst([on(28)])).toEqual({ daysSince: 2 })
  expect(thirst([on(27)])).toEqual({ daysSince: 3, daysLate: 0 })
  expect(thirst([on(25)])).toEqual({ daysSince: 5, daysLate: 2 })
})

test('a feeding counts as water, and care does not', () => {
  const entries = [
    on(30, { type: 'care' }),
    on(29, { type: 'feeding' }),
    on(27),
  ]
  expect(thirst(entries)).toEqual({ daysSince: 1 })
})

test('a plant’s own interval wins, and works without the grow’s', () => {
  expect(thirst([on(26)], { waterEveryDays: 5 }).daysLate).toBeUndefined()
  expect(thirst([on(28)], { waterEveryDays: 1 }, {}).daysLate).toBe(1)
})

test('a plant never watered is due only if it has an interval', () => {
  expect(thirst([])).toEqual({ daysLate: 0 })
  expect(thirst([], {}, {})).toEqual({})
})

test('a harvested plant is never due', () => {
  expect(thirst([on(20)], { since: { harvested: '2026-03-21' } })).toEqual({})
})
