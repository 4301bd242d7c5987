import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import * as Effect from 'effect/Effect'
import { ROOT_KEY } from '@/services/store/format'

export const run = Effect.runPromise
export const failureOf = (effect) => run(Effect.flip(effect))

/** Waits for the sweep that follows a load: a refused commit queues behind it. */
export const swept = ({ savePlant }) =>
  Effect.ignore(savePlant(aPlant({ growId: 'nowhere' })))

/** Lets work under way take one more turn. */
export const settle = () => new Promise((done) => setTimeout(done))

const START = Date.parse('2026-03-02T00:00:00Z')
export const hour = (count) => new Date(START + count * 3_600_000).toISOString()

export const entriesFor = (plantId, length, fields = {}) =>
  Array.from({ length }, (_, at) =>
    anEntry({ id: `${plantId}-${at}`, plantId, at: hour(at), ...fields })
  )

const summary = { rows: 1, first: hour(0), last: hour(0) }
export const anHour = (importId, at) => ({ importId, at: hour(at), ...summary })

export const anImport = (id, growId) => ({
  id,
  growId,
  fileName: 'tent.csv',
  sensor: 'Canopy',
  leafOffsetC: 0,
  ...summary,
  recent: summary,
  createdAt: hour(0),
  updatedAt: hour(0),
})

export const aTodo = (id, growId) => ({
  id,
  growId,
  title: 'Repot',
  due: '2026-04-01',
  updatedAt: hour(0),
})

/** Two grows with a plant each. Haze's entries take several chunks. */
export const twoGrows = (hazeEntries = 450) =>
  aDiary({
    grows: [aGrow(), aGrow({ id: 'balcony' })],
    plants: [aPlant(), aPlant({ id: 'kush', growId: 'balcony' })],
    todos: [aTodo('repot', 'tent'), aTodo('stake', 'balcony')],
    sensorImports: [anImport('march', 'tent')],
    entries: [
      anEntry({
        id: 'shot',
        type: 'photo',
        photoUri: 'haze.jpg',
        at: hour(-1),
      }),
      ...entriesFor('haze', hazeEntries - 1),
      ...entriesFor('kush', 3, { type: 'photo', photoUri: 'kush.jpg' }),
    ],
    sensorHours: [anHour('march', 0), anHour('march', 1)],
  })

/** The keys that no stored value mentions, the root aside. */
export function unnamedKeys(values) {
  const stored = [...values.values()].join()
  return [...values.keys()].filter(
    (key) => key !== ROOT_KEY && !stored.includes(`"${key.split('/').at(-1)}"`)
  )
}
