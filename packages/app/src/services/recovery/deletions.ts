import { Deleted, withoutDeleted } from '@fanleaf/shared/recovery/deleted'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import { dropExpiredUndo } from '@/services/backup/drop-expired-undo'
import {
  listPendingUndos,
  readUndoDiary,
  removeUndo,
  writeUndo,
} from '@/services/backup/undo-files'
import { getOutline } from '@/services/diary/get-outline'
import { FileStore } from '@/services/files/file-store'
import { readJsonFile, writeJsonFile } from '@/services/files/json-files'
import { inTurn } from '@/services/recovery/snapshot-files'
import { rewriteSnapshots } from '@/services/recovery/take-snapshot'

/** Names what is being deleted, until no copy holds it any more. */
const MARKER = 'deleted.json'

export const readDeleted = Effect.map(
  readJsonFile('snapshots', MARKER),
  (json) => (Schema.is(Deleted)(json) ? json : undefined)
)

/** Takes what was deleted out of the snapshots and of every pending undo. */
export const finishDeletions = Effect.gen(function* () {
  const marked = yield* readDeleted
  if (!marked) return
  const present = yield* getOutline
  // What is still in the diary never got as far as its commit.
  const gone = (name: keyof Deleted) =>
    marked[name].filter((id) => !present[name].some((one) => one.id === id))
  const deleted = { grows: gone('grows'), plants: gone('plants') }

  yield* rewriteSnapshots
  yield* dropExpiredUndo
  for (const { replacedAt } of yield* listPendingUndos) {
    yield* readUndoDiary(replacedAt).pipe(
      Effect.flatMap((diary) =>
        writeUndo(replacedAt, withoutDeleted(diary, deleted, present))
      ),
      Effect.catchIf(
        (error) => error._tag === 'ReadError' && error.reason === 'damaged',
        () => removeUndo(replacedAt)
      )
    )
  }
  yield* (yield* FileStore).remove('snapshots', [MARKER])
})

/**
 * Runs the commit that deletes a grow or plant, and removes its copies. If
 * that is interrupted or fails, the next snapshot or launch finishes it.
 */
export const deletingForGood = <E, R>(
  list: keyof Deleted,
  id: string,
  commit: Effect.Effect<void, E, R>
) =>
  Effect.gen(function* () {
    const earlier = yield* readDeleted
    const grows = list === 'grows' ? [id] : []
    const plants = (yield* getOutline).plants
      .filter((plant) => (list === 'grows' ? plant.growId : plant.id) === id)
      .map((plant) => plant.id)
    yield* writeJsonFile('snapshots', MARKER, {
      grows: grows.concat(earlier?.grows ?? []),
      plants: plants.concat(earlier?.plants ?? []),
    } satisfies Deleted)
    yield* Effect.ensuring(commit, Effect.ignore(finishDeletions))
  }).pipe(inTurn)
