import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import fc from 'fast-check'
import { anHour, anImport, entriesFor, hour, twoGrows } from './harness'

const CLONES = Array.from({ length: 9 }, (_, at) => `clone${at}`)
const oneOf = fc.constantFrom
const growId = oneOf('tent', 'balcony')
const plantId = oneOf('haze', 'haze', 'haze', 'kush', 'clone0', 'clone8')

// Few values, near the chunks' edges, so that keys and instants collide.
const position = oneOf(-5, 0, 1, 100, 197, 198, 199, 200, 208, 500)

const entry = fc
  .tuple(
    plantId,
    position,
    position,
    oneOf(
      { ph: 6.1 },
      { ph: 6.7, ec: 1.2, note: undefined },
      { type: 'climate', tempC: 24, rhPct: 60, vpdKpa: 1, leafOffsetC: -2 },
      { type: 'photo', photoUri: 'bud.jpg' },
      { type: 'photo', photoUri: 'leaf.jpg' }
    )
  )
  .map(([plantId, number, at, fields]) =>
    anEntry({ id: `${plantId}-${number}`, plantId, at: hour(at), ...fields })
  )
const entries = fc.array(entry, { maxLength: 5 })

const change = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      put: fc.record({ entries }),
      remove: fc.record({ entries }),
    }),
  },
  plantId.map((id) => ({
    put: { entries: entriesFor(id, 205, { at: hour(199) }) },
  })),
  plantId.map((id) => ({ remove: { entries: entriesFor(id, 210) } })),
  plantId.map((id) => ({ remove: { plants: [id] } })),
  entries.map((entries) => ({
    remove: { plants: ['haze'] },
    put: { plants: [aPlant()], entries },
  })),
  growId.map((id) => ({ remove: { grows: [id] } })),
  growId.map((growId) => ({
    put: {
      grows: [aGrow({ id: growId })],
      plants: ['haze', ...CLONES].map((id) => aPlant({ id, growId })),
      entries: CLONES.flatMap((id) => entriesFor(id, 1)),
    },
  })),
  fc.tuple(oneOf('march', 'may'), growId, position).map(([id, grow, at]) => ({
    put: { sensorImports: [anImport(id, grow)], sensorHours: [anHour(id, at)] },
  })),
  oneOf(
    { remove: { sensorImports: ['march'] } },
    { settings: { theme: 'dark' } }
  )
)

/** Any write, now and then one that must be refused. */
export const operation = fc.oneof(
  { weight: 10, arbitrary: change },
  oneOf('replaceAll', 'erase')
)

export function perform(repository, what) {
  if (what === 'erase') return repository.erase
  if (what === 'replaceAll') return repository.replaceAll(twoGrows(201))
  return repository.commit(what)
}
