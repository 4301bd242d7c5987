import { effectPacer } from '@fanleaf/shared/common/pace'
import { COLLECTION_NAMES, FORMAT_VERSION } from '@fanleaf/shared/diary/schema'
import { SERIES_NAMES } from '@fanleaf/shared/diary/series'
import { jsonOf } from '@fanleaf/shared/recovery/readable-records'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import { now } from '@/services/diary/now'
import { FileStore } from '@/services/files/file-store'
import { writeJsonFile } from '@/services/files/json-files'
import {
  type Head,
  headFile,
  type Part,
  readPart,
  type Slot,
} from '@/services/recovery/snapshot-files'
import { refsOf } from '@/services/store/batch'
import { CORE_FOLDER, Index, seriesFolder } from '@/services/store/format'
import { KeyValue } from '@/services/store/key-value'
import type { State } from '@/services/store/state'

/** A collection, which names its values, or a series, whose index does. */
interface List {
  readonly name: string
  readonly folder: string
  readonly revision: string
  readonly refs?: readonly string[]
}

const listsOf = ({ refs, pages }: Required<State>): List[] => [
  ...COLLECTION_NAMES.filter((name) => refs[name].length > 0).map((name) => ({
    name,
    folder: CORE_FOLDER,
    revision: refs[name].join(),
    refs: refs[name],
  })),
  ...SERIES_NAMES.flatMap((series) =>
    pages[series].flatMap(({ rows }) =>
      rows.map(({ owner, index }) => {
        const folder = seriesFolder(series, owner)
        return { name: folder, folder, revision: index }
      })
    )
  ),
]

/**
 * A list's stored texts. No value ever changes under its ref, so an earlier
 * copy is kept, and damage that came later can't reach the snapshot.
 */
const copyTexts = Effect.fnUntraced(function* (
  { folder, revision, refs: named }: List,
  earlier: Part | undefined,
  pace: Effect.Effect<void>
) {
  const storage = yield* KeyValue
  const copies = yield* readPart(earlier)
  const index = named
    ? undefined
    : jsonOf(yield* storage.get(folder + revision))
  const refs = Schema.is(Index)(index) ? refsOf(index) : named
  const texts = new Map<string, Uint8Array>()
  for (const ref of refs ?? []) {
    const copy = copies.get(ref)
    const text = copy ? undefined : yield* storage.get(folder + ref)
    if (copy || Array.isArray(jsonOf(text)))
      texts.set(ref, copy ?? new TextEncoder().encode(text))
    yield* pace
  }
  return { texts, isWhole: texts.size > 0 && texts.size === refs?.length }
})

const sizeOf = ({ texts }: Part) =>
  texts.reduce((sum, { size }) => sum + size, 0)

/** Writes the parts that changed under new names, and then the head. */
export const writeSnapshot = Effect.fnUntraced(function* (
  state: Required<State>,
  slot: Slot,
  heads: readonly Head[],
  sizes: ReadonlyMap<string, number>
) {
  const store = yield* FileStore
  const before = heads.find((head) => head.slot === slot)
  const serial = (heads[0]?.serial ?? 0) + 1
  const savedAt = yield* now
  const pace = effectPacer()

  const partFor = Effect.fnUntraced(function* (list: List, position: number) {
    const known = before?.parts[list.name]
    const earlier =
      known && sizes.get(known.file) === sizeOf(known) ? known : undefined
    if (earlier?.revision === list.revision) {
      const { deleted: _neverInIt, ...unchanged } = earlier
      return unchanged
    }
    const { texts, isWhole } = yield* copyTexts(list, earlier, pace)
    if (earlier && !isWhole) return earlier
    const file = `${slot}.${serial}.${position}.part`
    yield* store.write('snapshots', file, texts.values())
    return {
      file,
      ...(isWhole && { revision: list.revision }),
      serial,
      texts: [...texts].map(([ref, { length }]) => ({ ref, size: length })),
    }
  })

  const parts: Record<string, Part> = {}
  for (const [position, list] of listsOf(state).entries())
    parts[list.name] = yield* partFor(list, position)

  const { settings, grows, plants } = state.core
  const head: Head = {
    format: FORMAT_VERSION,
    slot,
    serial,
    savedAt,
    revision: state.refs.top,
    settings,
    counts: { grows: grows.length, plants: plants.length },
    parts,
  }
  // A tab that has lost the diary meanwhile must leave the snapshots alone.
  yield* (yield* KeyValue).acquire
  yield* writeJsonFile('snapshots', headFile(slot), head)
  return [head, ...heads.filter((other) => other !== before)]
})
