import { Moment } from '@fanleaf/shared/calendar/moment'
import { FORMAT_VERSION } from '@fanleaf/shared/diary/schema'
import { sparseDecoder } from '@fanleaf/shared/diary/sparse-decoder'
import { Settings } from '@fanleaf/shared/settings/schema'
import { getSomes } from 'effect/Array'
import * as Effect from 'effect/Effect'
import { memoize } from 'effect/Function'
import { liftThrowable } from 'effect/Option'
import * as Schema from 'effect/Schema'
import * as Semaphore from 'effect/Semaphore'
import { FileStore } from '@/services/files/file-store'
import { readJsonFile } from '@/services/files/json-files'

// docs/storage.md describes these files.

export const SLOTS = ['a', 'b'] as const
export type Slot = (typeof SLOTS)[number]

export const headFile = (slot: Slot) => `${slot}.head.json`

/** One file: the stored texts of a collection or a series, end to end. */
const Part = Schema.Struct({
  file: Schema.String,
  /** The store's refs that it copies. Absent if some of them were damaged. */
  revision: Schema.optionalKey(Schema.String),
  /** Of the snapshot that wrote it. */
  serial: Schema.Int,
  texts: Schema.Array(Schema.Struct({ ref: Schema.String, size: Schema.Int })),
  /** The keys of its records that the grower has deleted since. */
  deleted: Schema.optionalKey(Schema.Array(Schema.String)),
})
export type Part = typeof Part.Type

const Head = Schema.Struct({
  format: Schema.Literal(FORMAT_VERSION),
  slot: Schema.Literals(SLOTS),
  /** Orders the two, whatever happens to the clock. */
  serial: Schema.Int,
  savedAt: Moment,
  /** The ref of the top that it copies. */
  revision: Schema.String,
  settings: Settings,
  counts: Schema.Struct({ grows: Schema.Int, plants: Schema.Int }),
  /** By a collection's name or a series' folder. */
  parts: Schema.Record(Schema.String, Part),
})
export type Head = typeof Head.Type

/** All that the head of any version must have. */
const AnyHead = Schema.Struct({
  format: Schema.Int,
  settings: Schema.Struct({ appLock: Schema.Boolean }),
})

export const readAnyHeads = Effect.map(
  Effect.forEach(SLOTS, (slot) => readJsonFile('snapshots', headFile(slot))),
  (files) => files.filter(Schema.is(AnyHead))
)

/** The snapshots that this version can read, newest first. */
export const readHeads = Effect.map(readAnyHeads, (heads): Head[] =>
  getSomes(heads.map(liftThrowable(sparseDecoder(Head)))).sort(
    (a, b) => b.serial - a.serial
  )
)

/** A part's texts by ref, as far as its file still has them in full. */
export const readPart = Effect.fnUntraced(function* (part: Part | undefined) {
  const store = yield* FileStore
  const texts = new Map<string, Uint8Array>()
  const bytes = part && (yield* store.read('snapshots', part.file))
  if (!bytes) return texts
  let end = 0
  for (const { ref, size } of part.texts) {
    end += size
    if (end <= bytes.length) texts.set(ref, bytes.subarray(end - size, end))
  }
  return texts
})

const queueOf = memoize((_store: object) => Semaphore.makeUnsafe(1))

/** Whatever reads or writes the snapshots takes turns. */
export const inTurn = <A, E, R>(work: Effect.Effect<A, E, R>) =>
  FileStore.use((store) => queueOf(store).withPermit(work))
