import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { digestFor } from '@fanleaf/shared/diary/plant-report'
import type { Plant } from '@fanleaf/shared/plant/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { keepPhotos } from '@/services/photos/keep-photos'
import { noteLoosePhotos } from '@/services/photos/loose-photos'
import { sweepPhotos } from '@/services/photos/sweep-photos'

/**
 * Runs a commit that removes entries, then deletes those of their photos that
 * nothing else names. While the commit can be undone, the files stay.
 */
export const releasePhotos = Effect.fnUntraced(function* <E, R>(
  names: readonly string[],
  commit: Effect.Effect<void, E, R>,
  undoableMs = 0
) {
  if (names.length === 0) return yield* commit
  const letGo = Effect.andThen(keepPhotos(names), sweepPhotos)
  yield* noteLoosePhotos(names).pipe(
    Effect.andThen(commit),
    Effect.ensuring(
      undoableMs > 0
        ? Effect.asVoid(Effect.forkDetach(Effect.delay(letGo, undoableMs)))
        : letGo
    )
  )
})

/** The same for a commit that removes whole plants. */
export const releasePhotosOfPlants = Effect.fnUntraced(function* <E, R>(
  isLeaving: (plant: Plant) => boolean,
  commit: Effect.Effect<void, E, R>
) {
  const diary = yield* DiaryRepository
  const outline = yield* diary.getOutline
  const diaries = yield* Effect.forEach(
    outline.plants.filter(
      (plant) => isLeaving(plant) && digestFor(outline, plant.id).photoCount > 0
    ),
    ({ id }) => diary.listEntries(id)
  )
  yield* releasePhotos(diaries.flatMap(photoNamesOf), commit)
})
