import { settingsAfterReplace } from '@fanleaf/shared/backup/merge'
import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import * as Effect from 'effect/Effect'
import type { Inspection } from '@/services/backup/inspect-backup'
import type { OnProgress } from '@/services/backup/progress'
import { withUndo } from '@/services/backup/undo-files'
import { withRestoredPhotos } from '@/services/backup/with-restored-photos'
import { DiaryRepository } from '@/services/diary/repository'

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
      const before = yield* repository.readAll.pipe(
        Effect.catchIf(
          () => present === 'unreadable',
          () => Effect.undefined
        )
      )
      const device =
        before ??
        (yield* Effect.orElseSucceed(repository.getOutline, () => EMPTY_DIARY))
      const replace = repository.replaceAll({
        ...backup.diary,
        entries,
        settings: settingsAfterReplace(device.settings, backup),
      })
      yield* before ? withUndo(before, replace) : replace
    })
  )
