import { groupBy } from 'effect/Array'
import { earlierDay } from '../calendar/day'
import { BEFORE_ANY_EDIT, dayOf } from '../calendar/moment'
import { OWNERS, type RecordOf } from '../diary/integrity'
import type { CollectionName, Diary } from '../diary/schema'
import type { Grow } from '../grow/schema'
import { DEFAULT_PLAN } from '../plant/draft'
import type { Plant } from '../plant/schema'

type Owned = keyof typeof OWNERS

function owned<K extends Owned>(diary: Diary, name: K) {
  const { list, idOf } = OWNERS[name]
  const ids = new Set(diary[list].map(({ id }) => id))
  const records: readonly RecordOf<K>[] = diary[name]
  return records.filter((record) => ids.has(idOf(record)))
}

/** Drops every record whose grow, plant or import is missing. */
export function withoutOrphans(diary: Diary) {
  let rest = diary
  for (const name of Object.keys(OWNERS) as Owned[])
    rest = { ...rest, [name]: owned(rest, name) }
  return rest
}

// So old that the real record wins, should a backup bring it back.
const STAMPS = { createdAt: BEFORE_ANY_EDIT, updatedAt: BEFORE_ANY_EDIT }

function plantsFor({ plants, entries }: Diary, name: string) {
  const known = new Set(plants.map(({ id }) => id))
  const orphans = entries.filter(({ plantId }) => !known.has(plantId))
  return Object.values(groupBy(orphans, ({ plantId }) => plantId)).map(
    (own, index): Plant => ({
      id: own[0].plantId,
      growId: own[0].growId,
      name: `${name} ${index + 1}`,
      type: 'photoperiod',
      germinationDate: own.map(({ at }) => dayOf(at)).reduce(earlierDay),
      phase: 'seedling',
      phaseChanges: [],
      ...DEFAULT_PLAN,
      ...STAMPS,
    })
  )
}

function growsFor(
  { grows, plants, todos, sensorImports }: Diary,
  name: string
) {
  const ids = new Set(
    [...plants, ...todos, ...sensorImports].map(({ growId }) => growId)
  )
  for (const { id } of grows) ids.delete(id)
  return [...ids].map(
    (id, index): Grow => ({
      id,
      name: `${name} ${index + 1}`,
      location: 'indoor',
      medium: 'soil',
      photoperiod: '18/6',
      ...STAMPS,
    })
  )
}

/**
 * Gives records a new plant or grow of that name where theirs was lost. An
 * owner that is missing from a `whole` list was deleted, and its records go.
 */
export function withOwners(
  diary: Diary,
  whole: ReadonlySet<CollectionName>,
  name: string
) {
  const adoptive = whole.has('plants') ? [] : plantsFor(diary, name)
  const planted = { ...diary, plants: [...diary.plants, ...adoptive] }
  const homeless = whole.has('grows')
    ? { ...planted, todos: [], sensorImports: [] }
    : planted
  const grows = [...diary.grows, ...growsFor(homeless, name)]
  return withoutOrphans({ ...planted, grows })
}
