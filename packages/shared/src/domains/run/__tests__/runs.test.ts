import { aGrow, aPlant } from '@test/fixtures/records'
import { finishedDiary, SINCE } from '@test/fixtures/runs'
import { expect, test } from 'vitest'
import { rivalsOf } from '../comparison'
import { splitFinished } from '../finished'
import { resultsOf } from '../strain-results'
import { dayRangeOf, daysIn, harvestTimingOf, STRETCHES } from '../timing'

const TODAY = '2026-08-01'
const [haze, kush] = finishedDiary().plants
const male = aPlant({
  since: { vegetative: '2026-03-15' },
  ended: { date: '2026-03-20', reason: 'male' },
})

test('phases last from their start to the next, to the end or to today', () => {
  const days = (plant, today = TODAY) =>
    STRETCHES.map((stretch) => daysIn(plant, stretch, today))
  expect(days(haze)).toEqual([14, 21, 63, 98])
  expect(days(male)).toEqual([14, 5, undefined, 19])
  expect(days(aPlant(), '2026-03-11')).toEqual([10, undefined, undefined, 10])
  expect(dayRangeOf([haze, kush, male], 'vegetative', TODAY)).toEqual({
    min: 19,
    max: 21,
  })
})

test('the planned harvest is the plan’s, whenever flowering really began', () => {
  expect(harvestTimingOf(haze)).toEqual({
    planned: '2026-06-14',
    actual: '2026-06-07',
    daysLate: -7,
  })
  expect(harvestTimingOf({ ...haze, type: 'autoflower' })).toMatchObject({
    planned: '2026-05-15',
    daysLate: 23,
  })
  expect(harvestTimingOf(male)).toBeUndefined()
})

test('a grow is finished once it has plants and none runs', () => {
  const grows = ['empty', 'mixed', 'ended', 'harvested'].map((id) =>
    aGrow({ id })
  )
  const { current, finished } = splitFinished({
    grows,
    plants: [
      { ...haze, growId: 'mixed' },
      aPlant({ growId: 'mixed' }),
      { ...male, growId: 'ended' },
      { ...kush, growId: 'harvested' },
      { ...male, growId: 'harvested' },
    ],
  })
  expect(current.map(({ id }) => id)).toEqual(['empty', 'mixed'])
  expect(finished).toMatchObject([
    { grow: { id: 'harvested' }, lastDay: '2026-06-20' },
    { grow: { id: 'ended' }, lastDay: '2026-03-20' },
  ])
})

test('own results are means over harvested plants, by type', () => {
  const auto = aPlant({
    type: 'autoflower',
    since: SINCE,
    harvest: { dryG: 41 },
  })
  const reverted = aPlant({ harvest: { dryG: 500, rating: 1 } })
  const linked = [haze, kush, auto, male, reverted].map((plant) => ({
    ...plant,
    strainId: 's1',
  }))
  expect(resultsOf([haze], undefined).photoperiod).toBeUndefined()
  expect(resultsOf([...linked, haze], 's1')).toEqual({
    photoperiod: { value: Math.round((63 + 76) / 2), plants: 2 },
    autoflower: { value: 98, plants: 1 },
    dryG: { value: 65.5, plants: 2 },
    rating: { value: 4, plants: 1 },
  })
})

test('plants of the same strain are offered first for a comparison', () => {
  const plants = [
    aPlant({ strainName: 'Haze' }),
    aPlant({ id: 'old', germinationDate: '2025-03-01' }),
    aPlant({ id: 'young' }),
    aPlant({ id: 'kin', strainName: 'Haze', germinationDate: '2024-03-01' }),
  ]
  expect(rivalsOf(plants[0], plants).map(({ id }) => id)).toEqual([
    'kin',
    'young',
    'old',
  ])
})
