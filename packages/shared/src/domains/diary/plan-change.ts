import type { Change } from './change'
import {
  IntegrityError,
  integrityErrorOf,
  OWNERS,
  type RecordOf,
} from './integrity'
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Diary,
  KEY_OF,
} from './schema'
import type { Core, SeriesEdit, SeriesName } from './series'
import { asStored } from './stored-form'

/** By the id of the plant or import. */
export type SeriesEdits<K extends SeriesName> = ReadonlyMap<
  string,
  SeriesEdit<RecordOf<K>>
>

/**
 * What a commit comes to. Parts that it leaves alone keep their identity. The
 * series' records have yet to pass `asStored`, which a store does bit by bit.
 */
export type Plan = { readonly core: Core } & {
  readonly [K in SeriesName]: SeriesEdits<K>
}

type Removals = NonNullable<Change['remove']>

function withCascades(core: Core, remove: Removals): Removals {
  if (!remove.grows?.length) return remove
  const grows = new Set(remove.grows)
  const along = (name: 'plants' | 'todos' | 'sensorImports') => [
    ...(remove[name] ?? []),
    ...core[name].filter(({ growId }) => grows.has(growId)).map(({ id }) => id),
  ]
  return {
    ...remove,
    plants: along('plants'),
    todos: along('todos'),
    sensorImports: along('sensorImports'),
  }
}

function editCollection<K extends CollectionName>(
  name: K,
  records: readonly RecordOf<K>[],
  remove: readonly string[] = [],
  put: readonly RecordOf<K>[] = []
) {
  if (remove.length + put.length === 0) return records
  const keyOf = KEY_OF[name]
  const byKey = new Map(records.map((record) => [keyOf(record), record]))
  for (const key of remove) byKey.delete(key)
  if (put.length === 0 && byKey.size === records.length) return records
  const stored: readonly RecordOf<K>[] = asStored(name, put)
  for (const record of stored) byKey.set(keyOf(record), record)
  return [...byKey.values()]
}

function seriesEdits<K extends SeriesName>(
  name: K,
  core: Core,
  put: readonly RecordOf<K>[] = [],
  remove: Removals = {},
  clear: readonly string[] = []
): SeriesEdits<K> {
  const edits = new Map<
    string,
    { clear: boolean; remove: string[]; put: RecordOf<K>[] }
  >()
  const editOf = (ownerId: string) => {
    const edit = edits.get(ownerId) ?? { clear: false, remove: [], put: [] }
    edits.set(ownerId, edit)
    return edit
  }

  const owner = OWNERS[name]
  for (const id of clear.concat(remove[owner.list] ?? []))
    editOf(id).clear = true
  if (name === 'entries')
    for (const { id, plantId } of remove.entries ?? [])
      editOf(plantId).remove.push(id)
  for (const record of put) editOf(owner.idOf(record)).put.push(record)

  for (const [ownerId, edit] of edits) {
    const [record] = edit.put
    // From the end, where the plants that are still written to stand.
    if (record && !core[owner.list].findLast(({ id }) => id === ownerId)) {
      const key = KEY_OF[name](record)
      throw new IntegrityError({ flaw: 'orphan', list: name, key })
    }
  }
  return edits
}

/** Throws on a record that wouldn't read back, and on an orphan. */
export function planChange(before: Core, change: Change): Plan {
  const { put = {}, clear = {} } = change
  const remove = withCascades(before, change.remove ?? {})

  let core = before
  for (const name of COLLECTION_NAMES) {
    const records = editCollection(name, core[name], remove[name], put[name])
    if (records !== core[name]) core = { ...core, [name]: records }
  }
  if (core !== before) {
    const error = integrityErrorOf({ ...core, entries: [], sensorHours: [] })
    if (error) throw error
  }
  if (change.settings) {
    const settings = { ...core.settings, ...change.settings }
    core = { ...core, settings: asStored('settings', settings) }
  }

  return {
    core,
    entries: seriesEdits('entries', core, put.entries, remove, clear.entries),
    sensorHours: seriesEdits(
      'sensorHours',
      core,
      put.sensorHours,
      remove,
      clear.sensorHours
    ),
  }
}

/** The plan that builds a diary from nothing. A repeated key throws too. */
export function planDiary(diary: Diary): Plan {
  const error = integrityErrorOf(diary)
  if (error) throw error
  const core = Object.fromEntries(
    (['settings', ...COLLECTION_NAMES] as const).map((name) => [
      name,
      asStored(name, diary[name]),
    ])
  ) as Core
  return {
    core,
    entries: seriesEdits('entries', core, diary.entries),
    sensorHours: seriesEdits('sensorHours', core, diary.sensorHours),
  }
}
