import * as Effect from 'effect/Effect'
import { FileStore } from '@/services/files/file-store'
import {
  type Head,
  headFile,
  readHeads,
  SLOTS,
} from '@/services/recovery/snapshot-files'
import { writeSnapshot } from '@/services/recovery/write-snapshot'
import { KeyValue } from '@/services/store/key-value'
import { loadState } from '@/services/store/load-state'

function unnamedBy(heads: readonly Head[], files: Iterable<string>) {
  const named = new Set(
    heads.flatMap(({ slot, parts }) => [
      headFile(slot),
      ...Object.values(parts).map(({ file }) => file),
    ])
  )
  return [...files].filter(
    (name) =>
      !named.has(name) && SLOTS.some((slot) => name.startsWith(`${slot}.`))
  )
}

const holdsDeleted = ({ parts }: Head) =>
  Object.values(parts).some(({ deleted }) => deleted)

/**
 * Brings the older snapshot up to date and then the other, which would keep
 * what was edited away. It reads storage afresh, so an empty or unreadable
 * store writes nothing.
 */
export const takeSnapshot = Effect.gen(function* () {
  const storage = yield* KeyValue
  yield* storage.acquire
  const { refs, ...state } = yield* loadState(storage)
  if (!refs) return
  const store = yield* FileStore
  const files = yield* store.list('snapshots')
  const sizes = new Map(files.map(({ name, size }) => [name, size]))
  let heads = yield* readHeads
  for (const slot of heads[0]?.slot === 'a' ? [...SLOTS].reverse() : SLOTS) {
    const head = heads.find((one) => one.slot === slot)
    if (head?.revision !== refs.top || holdsDeleted(head))
      heads = yield* writeSnapshot({ ...state, refs }, slot, heads, sizes)
  }
  yield* store.remove('snapshots', unnamedBy(heads, sizes.keys()))
})
