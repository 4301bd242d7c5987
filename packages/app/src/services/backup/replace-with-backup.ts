import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { isBlank, settingsAfterReplace } from '@fanleaf/shared/backup/merge'
import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import type { Settings } from '@fanleaf/shared/settings/schema'
import * as Effect from 'effect/Effect'
import type { Inspection } from '@/services/backup/inspect-backup'
import type { OnProgress } from '@/services/backup/progress'
import { withUndo } from '@/services/backup/undo-files'
import { withRestoredPhotos } from '@/services/backup/with-restored-photos'
import { DiaryRepository } from '@/services/diary/repository'
import { releasePhotos } from '@/services/photos/release-photos'
import { keepPhotosBesides } from '@/services/recovery/found-photos'
import { mendDiary } from '@/services/recovery/mend-diary'
import {
  readRemainingSettings,
  readRemains,
} from '@/services/recovery/read-remains'

/**
 * Puts the backup in the diary's place. Of an unreadable diary, which may be
 * newer than the backup, the undo gets what `readRemains` finds.
 */
export const replaceWithBackup = (
  { backup, present }: Inspection,
  onProgress: OnProgress,
  ownerName: string
) =>
  withRestoredPhotos(
    { backup, incoming: backup.diary.entries, staying: [], onProgress },
    Effect.fnUntraced(function* (entries) {
      const repository = yield* DiaryRepository
      const replace = (device: Settings) =>
        repository.replaceAll({
          ...backup.diary,
          entries,
          settings: settingsAfterReplace(device, backup),
        })
      if (present !== 'unreadable') {
        const before = yield* mendDiary
        return yield* releasePhotos(
          photoNamesOf(before.entries),
          withUndo(before, replace(before.settings))
        )
      }
      const remains = yield* Effect.orElseSucceed(
        readRemains(ownerName),
        () => EMPTY_DIARY
      )
      const replacing = replace(yield* readRemainingSettings)
      yield* keepPhotosBesides(entries)
      yield* isBlank(remains) ? replacing : withUndo(remains, replacing)
    })
  )
