import { Deleted } from '@fanleaf/shared/recovery/deleted'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import { updateUndos } from '@/services/backup/update-undos'
import { getOutline } from '@/services/diary/get-outline'
import { FileStore } from '@/services/files/file-store'
import { readJsonFile, writeJsonFile } from '@/services/files/json-files'
import { readRemoved } from '@/services/recovery/commit-removal'
import { inTurn } from '@/services/recovery/snapshot-files'
import { takeSnapshot } from '@/services/recovery/take-snapshot'

/** Names what is being deleted, until no copy holds it any more. */
const MARKER = 'deleted.json'

export const readDeleted = Effect.map(
  readJsonFile('snapshots', MARKER),
  (json) => (Schema.is(Deleted)(json) ? json : undefined)
)

/** Takes what was deleted or edited away out of every pending undo. */
export const finishUndos = Effect.gen(function* () {
  const marked = yield* readDeleted
  const present = yield* getOutline
  // What is still in the diary never got as far as its commit.
  const gone = (ids: Deleted, name: keyof Deleted) =>
    ids[name].filter((id) => !present[name].some((one) => one.id === id))
  yield* updateUndos(
    marked && { grows: gone(marked, 'grows'), plants: gone(marked, 'plants') },
    yield* readRemoved
  )
})

/** The undos go first, because a new snapshot forgets what was removed. */
export const updateCopies = Effect.gen(function* () {
  // An undo that can't be read must not hold the snapshots up for days.
  yield* Effect.tapErrorTag(finishUndos, 'ReadError', () => takeSnapshot)
  yield* takeSnapshot
  if (yield* readDeleted)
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
    yield* Effect.ensuring(commit, Effect.ignore(updateCopies))
  }).pipe(inTurn)
