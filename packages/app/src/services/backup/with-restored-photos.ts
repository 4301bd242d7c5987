import {
  type ArchivedFile,
  type Backup,
  PHOTO_FOLDERS,
  type PhotoFolder,
  photoNamesOf,
} from '@fanleaf/shared/backup/format'
import { totalSizeOf } from '@fanleaf/shared/backup/limits'
import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { attempt } from '@/services/backup/attempt'
import { holdPhotos } from '@/services/backup/held-photos'
import { listPhotoFiles } from '@/services/backup/list-photo-files'
import { type OnProgress, trackProgress } from '@/services/backup/progress'
import { FileStore } from '@/services/files/file-store'
import { Ids } from '@/services/ids/ids'
import { noteLoosePhotos } from '@/services/photos/loose-photos'

interface Job {
  readonly backup: Backup
  /** The backup's entries that the commit will store. */
  readonly incoming: readonly Entry[]
  /** The device's entries that stay. They get back files that they lost. */
  readonly staying: readonly Entry[]
  readonly onProgress: OnProgress
}

type Written = Record<PhotoFolder, string[]>

const copyPhotos = Effect.fnUntraced(function* (
  { backup, incoming, staying, onProgress }: Job,
  held: Set<string>,
  written: Written
) {
  const store = yield* FileStore
  const ids = yield* Ids
  const arriving = new Set(photoNamesOf(incoming))
  for (const name of [...arriving, ...photoNamesOf(staying)]) held.add(name)

  const files = backup.files.filter(({ name }) => held.has(name))
  const advance = trackProgress(files, onProgress)
  const taken = new Set(
    (yield* listPhotoFiles).map(({ folder, name }) => `${folder}/${name}`)
  )
  // Should the app be killed before the commit, a sweep finds the copies.
  yield* noteLoosePhotos(
    files
      .filter(
        ({ folder, name }) =>
          folder === 'photos' && !taken.has(`photos/${name}`)
      )
      .map(({ name }) => name)
  )
  const differs = (file: ArchivedFile) =>
    Effect.match(store.read(file.folder, file.name), {
      onSuccess: (bytes) => !bytes || !file.matches(bytes),
      onFailure: () => true,
    })

  // A photo comes before its thumbnail, which follows it to a new name.
  const renamed = new Map<string, string>()
  for (const file of files) {
    const { folder } = file
    const isRival =
      folder === 'photos' &&
      arriving.has(file.name) &&
      taken.has(`${folder}/${file.name}`)
    if (isRival && (yield* differs(file))) {
      const newName = `${ids.next()}.jpg`
      yield* noteLoosePhotos([newName])
      renamed.set(file.name, newName)
    }
    const name = renamed.get(file.name) ?? file.name
    if (!taken.has(`${folder}/${name}`)) {
      held.add(name)
      written[folder].push(name)
      yield* store.write(folder, name, yield* attempt(file.read))
    }
    advance(file)
  }

  // The commit comes next, which a caller can tell by the progress.
  if (totalSizeOf(files) === 0) onProgress(1)
  return incoming.map((entry) => {
    const photoUri = entry.photoUri && renamed.get(entry.photoUri)
    return photoUri ? { ...entry, photoUri } : entry
  })
})

/**
 * Copies the photos that the device lacks, then commits. No file is ever
 * overwritten: a photo whose name is taken by other bytes gets a new one, which
 * the entries handed to `commit` bear. Unless the commit succeeds, the copies
 * are removed. Once it has begun, an interruption waits for it.
 */
export const withRestoredPhotos = <E, R>(
  job: Job,
  commit: (entries: readonly Entry[]) => Effect.Effect<void, E, R>
) =>
  holdPhotos((held) => {
    const written: Written = { photos: [], thumbnails: [] }
    const removeCopies = FileStore.use((store) =>
      Effect.forEach(PHOTO_FOLDERS, (folder) =>
        Effect.ignore(store.remove(folder, written[folder]))
      )
    )
    return Effect.uninterruptibleMask((interruptible) =>
      interruptible(copyPhotos(job, held, written)).pipe(
        Effect.flatMap(commit),
        Effect.onError(() => removeCopies)
      )
    )
  })
