import { anEntry, aPlant } from '@test/fixtures/records'
import { expect, test } from 'vitest'
import { digestOf } from '../digest'
import { roundsOf } from '../rounds'
import { EntryType } from '../schema'
import { filterEntries } from '../types'

test.each([
  ['all', EntryType.literals],
  ['feeding', ['watering', 'feeding']],
  ['climate', ['climate', 'light']],
  ['care', ['care']],
])('the filter %s holds %j', (filter, types) => {
  const entries = EntryType.literals.map((type) => anEntry({ type }))
  expect(filterEntries(entries, filter).map(({ type }) => type)).toEqual(types)
})

test('a diary’s first and last day hold when travel reverses their order', () => {
  const newestFirst = [
    anEntry({ at: '2026-04-09T20:00:00.000-11:00' }),
    anEntry({ at: '2026-04-10T08:00:00.000+14:00' }),
  ]
  expect(digestOf(newestFirst)).toMatchObject({
    firstDay: '2026-04-09',
    lastDay: '2026-04-10',
  })
})

test('the readings log joins equal entries that are judged alike', () => {
  const diaryOf = (plant, ...entries) => ({
    plant,
    entries: entries.map((fields) => anEntry({ plantId: plant.id, ...fields })),
  })
  const rounds = roundsOf(
    [
      diaryOf(aPlant({ id: 'a' }), {}, { type: 'care' }),
      diaryOf(aPlant({ id: 'b' }), {}),
      diaryOf(aPlant({ id: 'less' }), { amountMl: 100 }),
      diaryOf(aPlant({ id: 'older', since: { vegetative: '2026-03-05' } }), {}),
      diaryOf(aPlant({ id: 'later' }), { at: '2026-03-10T07:30:00.000Z' }),
    ],
    'soil'
  )
  expect(rounds.map((round) => round.map(({ plant }) => plant.id))).toEqual([
    ['later'],
    ['a', 'b'],
    ['less'],
    ['older'],
  ])
})
