import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { digestFor } from '@fanleaf/shared/diary/plant-report'
import type { Plant } from '@fanleaf/shared/plant/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { keepPhotos } from '@/services/photos/keep-photos'
import { noteLoosePhotos } from '@/services/photos/loose-photos'
import { sweepPhotos } from '@/services/photos/sweep-photos'

/**
 * Runs a commit that can be undone. The photos stay until what it gives is run:
 * that deletes those that nothing names any more.
 */
export const releasePhotosLater = Effect.fnUntraced(function* <E, R>(
  names: readonly string[],
  commit: Effect.Effect<void, E, R>
) {
  if (names.length === 0) return yield* Effect.as(commit, Effect.void)
  const letGo = Effect.andThen(keepPhotos(names), sweepPhotos)
  yield* noteLoosePhotos(names).pipe(
    Effect.andThen(commit),
    Effect.onError(() => letGo)
  )
  return letGo
})

/** Runs a commit, then deletes those of the photos that nothing names any more. */
export const releasePhotos = <E, R>(
  names: readonly string[],
  commit: Effect.Effect<void, E, R>
) => Effect.flatten(releasePhotosLater(names, commit))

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
