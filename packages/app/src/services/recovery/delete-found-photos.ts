import { PHOTO_FOLDERS } from '@fanleaf/shared/backup/format'
import * as Effect from 'effect/Effect'
import { FileStore } from '@/services/files/file-store'
import {
  listFoundPhotos,
  tidyFoundPhotos,
} from '@/services/recovery/found-photos'

export const deleteFoundPhotos = Effect.fnUntraced(function* (
  names: readonly string[]
) {
  const store = yield* FileStore
  const unclaimed = (yield* listFoundPhotos)
    .map(({ name }) => name)
    .filter((name) => names.includes(name))
  // Thumbnails first: a photo stays on offer for as long as its file is there.
  for (const folder of [...PHOTO_FOLDERS].reverse())
    yield* store.remove(folder, unclaimed)
  yield* Effect.ignore(tidyFoundPhotos)
})
