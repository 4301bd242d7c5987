import { anyStored } from '@test/fixtures/arbitrary-values'
import { aPlant } from '@test/fixtures/records'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { shiftDay } from '../../calendar/day'
import { outlookOf } from '../outlook'

const since = { vegetative: '2026-03-15', flowering: '2026-04-05' }

test.each([
  ['a photoperiod plan', {}, '2026-06-14'],
  [
    'an early vegetative phase',
    { since: { vegetative: '2026-03-05' } },
    '2026-06-14',
  ],
  ['a real start of flowering', { since }, '2026-06-07'],
  [
    'an autoflower, whenever it flowers',
    { type: 'autoflower', since },
    '2026-05-15',
  ],
])('the harvest date with %s', (_, fields, harvestDate) => {
  expect(outlookOf(aPlant(fields), '2026-04-10').harvestDate).toBe(harvestDate)
})

test.each([
  ['2026-01-27', 45],
  ['2026-03-12', 1],
  // Sown "today", then flown west over the date line.
  ['2026-03-13', 1],
])('germinated %s, 12 March is day %i', (germinationDate, day) => {
  expect(outlookOf(aPlant({ germinationDate }), '2026-03-12').growDay).toBe(day)
})

test.each([
  ['2026-04-11', 1, 7],
  ['2026-04-12', 2, 8],
  ['2026-05-08', 5, 34],
])(
  'flowering since 5 April, %s is week %i, day %i',
  (today, phaseWeek, phaseDay) => {
    expect(outlookOf(aPlant({ since }), today)).toMatchObject({
      phaseWeek,
      phaseDay,
    })
  }
)

test('progress is the day over the days from germination to harvest', () => {
  expect(outlookOf(aPlant(), '2026-03-21').progress).toBe(21 / 105)
})

test('a plant is overdue from the day after its harvest date', () => {
  const plant = aPlant({ since })
  expect(outlookOf(plant, '2026-06-07')).toMatchObject({
    daysLeft: 0,
    progress: 1,
  })
  expect(outlookOf(plant, '2026-06-08')).toMatchObject({
    daysLeft: -1,
    progress: 1,
  })
})

test('only a photoperiod plant late to flower gains an earliest harvest', () => {
  expect(outlookOf(aPlant(), '2026-04-13')).toMatchObject({
    harvestDate: '2026-06-14',
    earliestHarvest: '2026-06-15',
  })
  for (const outlook of [
    outlookOf(aPlant(), '2026-04-12'),
    outlookOf(aPlant({ since }), '2026-04-13'),
    outlookOf(aPlant({ type: 'autoflower' }), '2026-04-13'),
  ])
    expect(outlook.earliestHarvest).toBeUndefined()
})

test.each([
  ['2026-06-07', 99],
  ['2026-05-01', 62],
])('harvested on %s, a plant stays at day %i', (harvested, growDay) => {
  expect(
    outlookOf(aPlant({ since: { ...since, harvested } }), '2026-08-15')
  ).toMatchObject({
    growDay,
    harvestDate: harvested,
    progress: 1,
    daysLeft: undefined,
  })
})

test('each day adds a grow day, takes a day left and loses no progress', () => {
  const anyPlan = fc.record({
    type: fc.constantFrom('photoperiod', 'autoflower'),
    vegDaysPlanned: anyStored('vegDays'),
    flowerDaysPlanned: anyStored('days'),
    autoTotalDays: anyStored('days'),
  })
  fc.assert(
    fc.property(anyPlan, fc.nat(1200), (plan, age) => {
      const [today, tomorrow] = [age, age + 1].map((days) =>
        outlookOf(aPlant(plan), shiftDay('2026-03-01', days))
      )
      expect([today.growDay, tomorrow.growDay]).toEqual([age + 1, age + 2])
      expect(tomorrow.daysLeft).toBe(today.daysLeft - 1)
      expect(tomorrow.progress).toBeGreaterThanOrEqual(today.progress)
      expect(tomorrow.progress).toBeLessThanOrEqual(1)
    })
  )
})
