import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { settingsAfterReplace } from '@fanleaf/shared/backup/merge'
import * as Effect from 'effect/Effect'
import type { Inspection } from '@/services/backup/inspect-backup'
import type { OnProgress } from '@/services/backup/progress'
import { withUndo } from '@/services/backup/undo-files'
import { withRestoredPhotos } from '@/services/backup/with-restored-photos'
import { DiaryRepository } from '@/services/diary/repository'
import { releasePhotos } from '@/services/photos/release-photos'
import { keepPhotosBesides } from '@/services/recovery/found-photos'
import { mendDiary } from '@/services/recovery/mend-diary'
import { readRemainingSettings } from '@/services/recovery/read-remains'

/**
 * Puts the backup in the diary's place. It goes without an undo only if the
 * inspection found the diary unreadable, so that the grower was told.
 */
export const replaceWithBackup = (
  { backup, present }: Inspection,
  onProgress: OnProgress
) =>
  withRestoredPhotos(
    { backup, incoming: backup.diary.entries, staying: [], onProgress },
    Effect.fnUntraced(function* (entries) {
      const repository = yield* DiaryRepository
      const before = present === 'unreadable' ? undefined : yield* mendDiary
      const device = before?.settings ?? (yield* readRemainingSettings)
      if (!before) yield* keepPhotosBesides(entries)
      const replace = repository.replaceAll({
        ...backup.diary,
        entries,
        settings: settingsAfterReplace(device, backup),
      })
      yield* before
        ? releasePhotos(photoNamesOf(before.entries), withUndo(before, replace))
        : replace
    })
  )
