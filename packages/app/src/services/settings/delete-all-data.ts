import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { FileStore } from '@/services/files/file-store'
import { inTurn } from '@/services/recovery/snapshot-files'
import { KeyValue } from '@/services/store/key-value'

/** Outside the app's prefix, so that it outlasts the diary that it erases. */
const MARKER_KEY = 'fanleaf-erasing'

const erase = Effect.gen(function* () {
  yield* (yield* DiaryRepository).erase
  yield* (yield* FileStore).erase
  yield* (yield* KeyValue).remove([MARKER_KEY])
})

/** Finishes a "Delete all data" that was interrupted. */
export const finishErasing = Effect.gen(function* () {
  const storage = yield* KeyValue
  yield* storage.acquire
  if ((yield* storage.get(MARKER_KEY)) !== undefined) yield* inTurn(erase)
})

export const deleteAllData = Effect.gen(function* () {
  const storage = yield* KeyValue
  const repository = yield* DiaryRepository
  const files = yield* FileStore
  const mark = storage.set(MARKER_KEY, 'true')
  // A diary that is still there stays in use, and no later launch may erase it.
  const callOff = Effect.flatMap(repository.getOutline, ({ settings }) =>
    settings.ageConfirmedAt ? storage.remove([MARKER_KEY]) : Effect.void
  )
  const dropSnapshots = Effect.flatMap(files.list('snapshots'), (list) =>
    files.remove(
      'snapshots',
      list.map(({ name }) => name)
    )
  )

  yield* storage.acquire
  // A full disk must not stand in the way, and the snapshots make room.
  yield* Effect.catch(mark, () =>
    Effect.andThen(dropSnapshots, Effect.ignore(mark))
  )
  yield* Effect.tapError(erase, () => Effect.ignore(callOff))
}).pipe(inTurn)
