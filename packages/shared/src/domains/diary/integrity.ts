import * as Data from 'effect/Data'
import { type Diary, KEY_OF, type ListName } from './schema'

export type RecordOf<K extends ListName> = Diary[K][number]

type OwnedName =
  'plants' | 'todos' | 'sensorImports' | 'entries' | 'sensorHours'

/** The record that another can't exist without. Owners come first. */
export const OWNERS: {
  readonly [K in OwnedName]: {
    readonly list: 'grows' | 'plants' | 'sensorImports'
    readonly idOf: (record: RecordOf<K>) => string
  }
} = {
  plants: { list: 'grows', idOf: (plant) => plant.growId },
  todos: { list: 'grows', idOf: (todo) => todo.growId },
  sensorImports: { list: 'grows', idOf: (source) => source.growId },
  entries: { list: 'plants', idOf: (entry) => entry.plantId },
  sensorHours: { list: 'sensorImports', idOf: (hour) => hour.importId },
}

/** A record that is sound in itself, but doesn't fit the rest of the diary. */
export class IntegrityError extends Data.TaggedError('IntegrityError')<{
  readonly flaw: 'orphan' | 'duplicate'
  readonly list: ListName
  readonly key: string
}> {}

function orphanIn<K extends OwnedName>(diary: Diary, list: K) {
  const records: readonly RecordOf<K>[] = diary[list]
  const owner = OWNERS[list]
  const ids = new Set(diary[owner.list].map(({ id }) => id))
  const orphan = records.find((record) => !ids.has(owner.idOf(record)))
  return orphan && KEY_OF[list](orphan)
}

function duplicateIn<K extends ListName>(diary: Diary, list: K) {
  const records: readonly RecordOf<K>[] = diary[list]
  const seen = new Set<string>()
  for (const record of records) {
    const key = KEY_OF[list](record)
    if (seen.has(key)) return key
    seen.add(key)
  }
  return undefined
}

/** The first orphan or repeated key of a diary, if it has any. */
export function integrityErrorOf(diary: Diary): IntegrityError | undefined {
  for (const list of Object.keys(OWNERS) as OwnedName[]) {
    const key = orphanIn(diary, list)
    if (key) return new IntegrityError({ flaw: 'orphan', list, key })
  }
  for (const list of Object.keys(KEY_OF) as ListName[]) {
    const key = duplicateIn(diary, list)
    if (key) return new IntegrityError({ flaw: 'duplicate', list, key })
  }
  return undefined
}
