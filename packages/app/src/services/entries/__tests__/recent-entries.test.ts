import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import * as Effect from 'effect/Effect'
import { expect, test } from 'vitest'
import { listRecentEntries } from '@/services/entries/list-recent-entries'

const on = (day, fields) =>
  anEntry({ id: `${day}`, at: `2026-03-${day}T08:00:00.000+01:00`, ...fields })

test('a grow’s running plants give all their entries, other plants their last watering', async () => {
  const neighbour = { plantId: 'kush', growId: 'balcony' }
  const diary = aDiary({
    grows: [aGrow(), aGrow({ id: 'balcony' })],
    plants: [
      aPlant({ id: 'kush', growId: 'balcony' }),
      aPlant({ id: 'cut', since: { harvested: '2026-03-20' } }),
      aPlant(),
    ],
    entries: [
      on(10),
      on(11, neighbour),
      on(12, { plantId: 'cut' }),
      on(13, neighbour),
      on(14),
      on(15, { plantId: 'cut' }),
    ],
  })
  const recent = await Effect.runPromise(
    Effect.provide(listRecentEntries('tent'), memoryRepository(diary).layer)
  )
  expect(recent.map(({ id }) => id)).toEqual(['15', '14', '13', '10'])
})
