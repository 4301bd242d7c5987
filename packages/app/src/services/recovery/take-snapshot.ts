import * as Effect from 'effect/Effect'
import { FileStore } from '@/services/files/file-store'
import {
  type Head,
  headFile,
  readHeads,
  SLOTS,
  type Slot,
} from '@/services/recovery/snapshot-files'
import { writeSnapshot } from '@/services/recovery/write-snapshot'
import { KeyValue } from '@/services/store/key-value'
import { loadState } from '@/services/store/load-state'

const removeUnnamed = Effect.fnUntraced(function* (heads: readonly Head[]) {
  const store = yield* FileStore
  const named = new Set(
    heads.flatMap(({ slot, parts }) => [
      headFile(slot),
      ...Object.values(parts).map(({ file }) => file),
    ])
  )
  const unnamed = (yield* store.list('snapshots'))
    .map(({ name }) => name)
    .filter((name) => SLOTS.some((slot) => name.startsWith(`${slot}.`)))
    .filter((name) => !named.has(name))
  yield* store.remove('snapshots', unnamed)
})

/** It reads storage afresh, so an empty or unreadable store writes nothing. */
const writeSlots = Effect.fnUntraced(function* (
  choose: (heads: readonly Head[], revision: string) => readonly Slot[]
) {
  const storage = yield* KeyValue
  yield* storage.acquire
  const { refs, ...state } = yield* loadState(storage)
  if (!refs) return
  let heads = yield* readHeads
  for (const slot of choose(heads, refs.top))
    heads = yield* writeSnapshot({ ...state, refs }, slot, heads)
  yield* removeUnnamed(heads)
})

const olderFirst = (heads: readonly Head[]) =>
  heads.map(({ slot }) => slot).reverse()

const holdsDeleted = ({ parts }: Head) =>
  Object.values(parts).some(({ deleted }) => deleted)

/**
 * Brings the older snapshot up to date, unless the newer one already is. After
 * a deletion it writes both.
 */
export const takeSnapshot = writeSlots((heads, revision) => {
  const [newest] = heads
  if (heads.some(holdsDeleted)) return olderFirst(heads)
  return newest?.revision === revision ? [] : [newest?.slot === 'a' ? 'b' : 'a']
})

export const rewriteSnapshots = writeSlots(olderFirst)
