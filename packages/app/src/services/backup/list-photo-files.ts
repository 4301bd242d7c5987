import { PHOTO_FOLDERS, type PhotoFile } from '@fanleaf/shared/backup/format'
import * as Effect from 'effect/Effect'
import { FileStore } from '@/services/files/file-store'

/** Every photo and thumbnail on the device. */
export const listPhotoFiles = Effect.gen(function* () {
  const store = yield* FileStore
  const files: PhotoFile[] = []
  for (const folder of PHOTO_FOLDERS) {
    for (const { name, size } of yield* store.list(folder)) {
      files.push({ folder, name, size })
    }
  }
  return files
})
