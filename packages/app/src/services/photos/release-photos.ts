import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { digestFor } from '@fanleaf/shared/diary/plant-report'
import type { Entry } from '@fanleaf/shared/entry/schema'
import type { Plant } from '@fanleaf/shared/plant/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { keepPhotos } from '@/services/photos/keep-photos'
import { noteLoosePhotos } from '@/services/photos/loose-photos'
import { sweepPhotos } from '@/services/photos/sweep-photos'

/** Outlasts the toast that offers Undo, also one that a finger held up. */
const UNDOABLE_MS = 15_000

/** Runs a commit, then deletes those of the photos that nothing names any more. */
export const releasePhotos = Effect.fnUntraced(function* <E, R>(
  names: readonly string[],
  commit: Effect.Effect<void, E, R>,
  delayMs = 0
) {
  if (names.length === 0) return yield* commit
  const letGo = Effect.andThen(keepPhotos(names), sweepPhotos)
  yield* noteLoosePhotos(names).pipe(
    Effect.andThen(commit),
    Effect.ensuring(
      delayMs > 0
        ? Effect.asVoid(Effect.forkDetach(Effect.delay(letGo, delayMs)))
        : letGo
    )
  )
})

/** For a commit that removes entries. Their files stay while it can be undone. */
export const releasePhotosOfEntries = <E, R>(
  entries: readonly Entry[],
  commit: Effect.Effect<void, E, R>
) => releasePhotos(photoNamesOf(entries), commit, UNDOABLE_MS)

/** For a commit that removes whole plants. */
export const releasePhotosOfPlants = Effect.fnUntraced(function* <E, R>(
  isLeaving: (plant: Plant) => boolean,
  commit: Effect.Effect<void, E, R>
) {
  const diary = yield* DiaryRepository
  const outline = yield* diary.getOutline
  const names = yield* Effect.forEach(
    outline.plants.filter(
      (plant) => isLeaving(plant) && digestFor(outline, plant.id).photoCount > 0
    ),
    ({ id }) => diary.listEntries(id)
  ).pipe(
    Effect.map((diaries) => diaries.flatMap(photoNamesOf)),
    // A plant whose entries are damaged can still be deleted.
    Effect.catch(() => diary.listPhotosInUse),
    Effect.orElseSucceed(() => [])
  )
  yield* releasePhotos([...names], commit)
})
