import { effectPacer } from '@fanleaf/shared/common/pace'
import type { CollectionName, ListName } from '@fanleaf/shared/diary/schema'
import type { SeriesName } from '@fanleaf/shared/diary/series'
import {
  jsonOf,
  readableRecords,
} from '@fanleaf/shared/recovery/readable-records'
import { united } from '@fanleaf/shared/recovery/united'
import { groupBy } from 'effect/Array'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import { refsOf } from '@/services/store/batch'
import {
  CORE_FOLDER,
  folderOf,
  Index,
  ROOT_KEY,
  Root,
  Top,
  VALUE_PREFIX,
} from '@/services/store/format'
import type { KeyValueStore } from '@/services/store/key-value'

// Reads what a damaged store still holds, by its keys where an index is lost.

type Source = Pick<KeyValueStore, 'get' | 'keys'>

/** Counts what the device refuses to read as missing. */
export const forgiving = (storage: Source): Source => ({
  get: (key) => Effect.orElseSucceed(storage.get(key), () => undefined),
  keys: Effect.orElseSucceed(storage.keys, () => []),
})

/** The stored values' keys by folder, in the order they were written. */
export const listFolders = (source: Source) =>
  Effect.map(source.keys, (keys) =>
    groupBy(keys.filter((key) => key.startsWith(VALUE_PREFIX)).sort(), folderOf)
  )

const readByRef = Effect.fnUntraced(function* (
  source: Source,
  keys: readonly string[] = []
) {
  const texts = new Map<string, string | undefined>()
  for (const key of keys)
    texts.set(key.slice(folderOf(key).length), yield* source.get(key))
  return texts
})

/** The records of several stored lists, and whether none is missing. */
export const salvageLists = Effect.fnUntraced(function* <K extends ListName>(
  name: K,
  texts: readonly (string | undefined)[],
  pace = effectPacer()
) {
  const lists = yield* Effect.forEach(texts, (text) =>
    Effect.map(pace, () => readableRecords(name, text))
  )
  return {
    isWhole: lists.every(({ isWhole }) => isWhole),
    records: united(
      name,
      lists.map(({ records }) => records)
    ),
  }
})

/** One plant's entries or one import's hours, from the keys of its folder. */
export const salvageSeries = Effect.fnUntraced(function* <K extends SeriesName>(
  source: Source,
  name: K,
  keys: readonly string[] | undefined,
  pace?: Effect.Effect<void>
) {
  const texts = yield* readByRef(source, keys)
  const values = [...texts.values()].map((text) => jsonOf(text))
  const [index, ...rivals] = values.filter(Schema.is(Index))
  // An unreadable value may be a newer index, and of two either may be the one.
  const isSure =
    !!index?.length && !rivals.length && !values.includes(undefined)
  const refs = isSure ? refsOf(index) : [...texts.keys()]
  const found = yield* salvageLists(
    name,
    refs.map((ref) => texts.get(ref)),
    pace
  )
  return { ...found, isWhole: isSure && found.isWhole }
})

/** The settings, if they are left, and a way to read each collection. */
export const salvageCore = Effect.fnUntraced(function* (source: Source) {
  const folders = yield* listFolders(source)
  const texts = yield* readByRef(source, folders[CORE_FOLDER])
  const root = jsonOf(yield* source.get(ROOT_KEY))
  const tops = (Schema.is(Root)(root) ? [root.top] : [...texts.keys()])
    .map((ref) => jsonOf(texts.get(ref)))
    .filter(Schema.is(Top))
  const top = tops.length === 1 ? tops[0] : undefined

  // Without a top, a list belongs to the schema that reads all of its fields.
  const isListOf = (name: CollectionName) => (text: string | undefined) => {
    const [first] = readableRecords(name, text).records
    return first && text?.includes(JSON.stringify(first))
  }
  const collection = (name: CollectionName) =>
    salvageLists(
      name,
      top?.collections[name].map((ref) => texts.get(ref)) ??
        [...texts.values()].filter(isListOf(name))
    ).pipe(Effect.map((list) => ({ ...list, isWhole: !!top && list.isWhole })))

  return { folders, settings: tops.at(-1)?.settings, collection }
})
