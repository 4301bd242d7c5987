import { effectPacer } from '@fanleaf/shared/common/pace'
import * as Effect from 'effect/Effect'
import { MAX_CHUNK_BYTES } from '@/services/store/format'
import type { KeyValueStore, Pair } from '@/services/store/key-value'

const FLUSH_CHARACTERS = 500_000

const fits = (text: string) =>
  text.length * 3 <= MAX_CHUNK_BYTES ||
  (text.length <= MAX_CHUNK_BYTES &&
    new TextEncoder().encode(text).length <= MAX_CHUNK_BYTES)

interface Piece<R> {
  readonly ref: string
  readonly records: readonly R[]
}

/** The new values of one commit, and the old ones that it makes obsolete. */
export function newBatch(
  storage: KeyValueStore,
  advance: (records: number) => void
) {
  // Not a stored counter: that would start over once the root is lost.
  const stamp = Date.now().toString(36) + Math.random().toString(36).slice(2, 8)
  const added: string[] = []
  const retired: string[] = []
  const pace = effectPacer()
  let pending: Pair[] = []
  let pendingCharacters = 0

  function addText(folder: string, text: string) {
    const ref = `${stamp}-${added.length.toString(36)}`
    added.push(folder + ref)
    pending.push([folder + ref, text])
    pendingCharacters += text.length
    return ref
  }

  /** As one value where that fits, else halved until it does. */
  function addList<R>(folder: string, records: readonly R[]): Piece<R>[] {
    if (records.length === 0) return []
    const text = JSON.stringify(records)
    if (fits(text)) return [{ ref: addText(folder, text), records }]
    if (records.length === 1) throw new Error('A record is too large to store')
    const half = records.length >>> 1
    return [
      ...addList(folder, records.slice(0, half)),
      ...addList(folder, records.slice(half)),
    ]
  }

  const flush = Effect.suspend(() => {
    const pairs = pending
    pending = []
    pendingCharacters = 0
    return storage.setMany(pairs)
  })

  return {
    added,
    retired,
    add: (folder: string, value: unknown) =>
      addText(folder, JSON.stringify(value)),
    addList,
    retire(folder: string, refs: readonly string[]) {
      for (const ref of refs) retired.push(folder + ref)
    },
    flush,
    advance,
    /** Keeps a long commit small in memory, and the app responsive. */
    breathe: Effect.suspend(() =>
      pendingCharacters < FLUSH_CHARACTERS ? pace : Effect.andThen(flush, pace)
    ),
  }
}
export type Batch = ReturnType<typeof newBatch>

export const refsOf = (values: readonly { readonly ref: string }[]) =>
  values.map(({ ref }) => ref)
