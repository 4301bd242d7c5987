import {
  backupFileName,
  type PhotoFile,
  photoNamesOf,
} from '@fanleaf/shared/backup/format'
import { type Moment, momentAt } from '@fanleaf/shared/calendar/moment'
import * as Effect from 'effect/Effect'
import { attempt } from '@/services/backup/attempt'
import { listPhotoFiles } from '@/services/backup/list-photo-files'
import { type OnProgress, trackProgress } from '@/services/backup/progress'
import { DiaryRepository } from '@/services/diary/repository'
import { FileExchange } from '@/services/files/file-exchange'
import { FileStore } from '@/services/files/file-store'
import { readMended } from '@/services/recovery/read-mended'

export const noteFullBackup = (lastFullBackupAt: Moment) =>
  DiaryRepository.use(({ commit }) =>
    commit({ settings: { lastFullBackupAt } })
  )

/** Sends one zip of the diary and its photos. Interrupt it to cancel. */
export const exportFullBackup = Effect.fnUntraced(function* (
  onProgress: OnProgress
) {
  const store = yield* FileStore
  const exchange = yield* FileExchange

  const now = momentAt(new Date())
  const { diary, repairs } = yield* readMended
  const names = photoNamesOf(diary.entries)
  const missing = new Set(names)
  const files = (yield* listPhotoFiles).filter(({ name }) => missing.has(name))
  const advance = trackProgress(files, onProgress)

  // One unreadable photo must not keep all the others out of a backup.
  const read = async (file: PhotoFile) => {
    const bytes = await Effect.runPromise(
      Effect.orElseSucceed(store.read(file.folder, file.name), () => undefined)
    )
    if (bytes && file.folder === 'photos') missing.delete(file.name)
    advance(file)
    return bytes
  }
  const pieces = yield* attempt(async () => {
    const archive = await import('@fanleaf/shared/backup/write-archive')
    return archive.writeArchive(diary, now, files, read)
  })
  yield* exchange.send({
    name: backupFileName(now, 'zip'),
    mimeType: 'application/zip',
    pieces,
  })
  // The backup is made, even if it took the last room on the disk.
  if (!exchange.isBlind) yield* Effect.ignore(noteFullBackup(now))
  return {
    /** For `noteFullBackup`, once the grower says that the file arrived. */
    unconfirmedAt: exchange.isBlind ? now : undefined,
    photoCount: names.length - missing.size,
    missingPhotoCount: missing.size,
    isDamaged: repairs !== undefined,
  }
})
