import type { PhotoFolder } from '@fanleaf/shared/backup/format'
import * as Effect from 'effect/Effect'
import { FileStore } from '@/services/files/file-store'

/** Null for a missing file. A photo stands in for its own lost thumbnail. */
export const getPhotoUri = Effect.fnUntraced(function* (
  folder: PhotoFolder,
  name: string
) {
  const files = yield* FileStore
  return (
    (yield* files.uriOf(folder, name)) ??
    (yield* files.uriOf('photos', name)) ??
    null
  )
})
