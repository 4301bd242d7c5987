import { midnightOf } from '@fanleaf/shared/calendar/day'
import { dayOf, momentAt } from '@fanleaf/shared/calendar/moment'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { isRunning, lastDayOf } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'
import type { StoredFile } from '@/services/files/file-store'
import { Ids } from '@/services/ids/ids'
import { tidyFoundPhotos } from '@/services/recovery/found-photos'

/** When the file was stored, or else the nearest day of the plant's life. */
function momentFor({ modifiedAt }: StoredFile, plant: Plant) {
  const at = momentAt(new Date(modifiedAt))
  const first = plant.germinationDate
  const last = lastDayOf(plant)
  if (dayOf(at) < first) return momentAt(midnightOf(first))
  return last && dayOf(at) > last ? momentAt(midnightOf(last)) : at
}

/** Gives each photo an entry. A closed diary takes them too: it lost them. */
export const addFoundPhotos = Effect.fnUntraced(function* (
  photos: readonly StoredFile[],
  plant: Plant
) {
  const ids = yield* Ids
  const updatedAt = yield* now
  const entries = photos.map(
    (photo): Entry => ({
      id: ids.next(),
      plantId: plant.id,
      growId: plant.growId,
      type: 'photo',
      at: momentFor(photo, plant),
      photoUri: photo.name,
      updatedAt,
    })
  )
  // Only its stamp tells the backup reminder that a closed diary has changed.
  const plants = isRunning(plant) ? [] : [{ ...plant, updatedAt }]
  yield* (yield* DiaryRepository).commit({ put: { entries, plants } })
  yield* Effect.ignore(tidyFoundPhotos)
})
