import { photoNamesOf } from '@fanleaf/shared/backup/format'
import {
  mergeChange,
  newerRecords,
  settingsAfterMerge,
} from '@fanleaf/shared/backup/merge'
import { byKey } from '@fanleaf/shared/backup/records'
import * as Effect from 'effect/Effect'
import type { Inspection } from '@/services/backup/inspect-backup'
import type { OnProgress } from '@/services/backup/progress'
import { withRestoredPhotos } from '@/services/backup/with-restored-photos'
import { DiaryRepository } from '@/services/diary/repository'
import { releasePhotos } from '@/services/photos/release-photos'
import { mendDiary } from '@/services/recovery/mend-diary'

/** Adds what the diary lacks, and takes what the backup edited later. */
export const mergeBackup = Effect.fnUntraced(function* (
  { backup }: Inspection,
  onProgress: OnProgress
) {
  const repository = yield* DiaryRepository
  const before = yield* mendDiary
  const newer = newerRecords(before, backup.diary)
  const arriving = byKey(newer, 'entries')
  const outdated = before.entries.filter(({ id }) => arriving.has(id))

  const merge = withRestoredPhotos(
    { backup, incoming: newer.entries, staying: before.entries, onProgress },
    // Copying can take minutes, and an edit made meanwhile must win.
    (entries) =>
      Effect.flatMap(repository.readAll, (present) =>
        repository.commit(
          mergeChange(
            present,
            newerRecords(present, { ...newer, entries }),
            settingsAfterMerge(present, backup)
          )
        )
      )
  )
  yield* releasePhotos(photoNamesOf(outdated), merge)
})
