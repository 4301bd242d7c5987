import {
  isEditedAfter,
  STAMPED_LISTS,
  selectRecords,
} from '@fanleaf/shared/backup/records'
import {
  isEditedBetween,
  type RemovedKeys,
  withLaterChanges,
} from '@fanleaf/shared/backup/undo'
import { instantOf } from '@fanleaf/shared/calendar/moment'
import { type Deleted, withoutDeleted } from '@fanleaf/shared/recovery/deleted'
import * as Effect from 'effect/Effect'
import { dropExpiredUndo } from '@/services/backup/drop-expired-undo'
import {
  listPendingUndos,
  readUndoDiary,
  removeUndo,
  writeUndo,
} from '@/services/backup/undo-files'
import { getOutline } from '@/services/diary/get-outline'
import { listEditedEntries } from '@/services/entries/list-edited-entries'
import { sweepPhotos } from '@/services/photos/sweep-photos'

/** Rewrites the replaced diaries, if a deletion or an edit may concern them. */
export const updateUndos = Effect.fnUntraced(function* (
  deleted: Deleted | undefined,
  removed: RemovedKeys
) {
  yield* dropExpiredUndo
  const undos = yield* listPendingUndos
  const [newest] = undos
  if (!newest) return

  const present = yield* getOutline
  // No replaced diary has a later entry, so daily logging rewrites none.
  const entries = (yield* listEditedEntries(newest.replacedAt)).filter(
    ({ at }) => instantOf(at) <= newest.replacedAt
  )
  const edited = selectRecords({ ...present, entries, sensorHours: [] }, () =>
    isEditedBetween(newest.replacedAt, Date.now())
  )
  const isUnseen = isEditedAfter(Math.min(...undos.map((one) => one.writtenAt)))
  const hasNews = STAMPED_LISTS.some(
    (name) => removed[name] || edited[name].some(isUnseen)
  )
  if (!deleted && !hasNews) return

  for (const { replacedAt } of undos) {
    yield* readUndoDiary(replacedAt).pipe(
      Effect.map((diary) => withLaterChanges(diary, removed, edited, present)),
      Effect.map((diary) =>
        deleted ? withoutDeleted(diary, deleted, present) : diary
      ),
      Effect.flatMap((diary) => writeUndo(replacedAt, diary)),
      Effect.catchIf(
        (error) => error._tag === 'ReadError' && error.reason === 'damaged',
        () => removeUndo(replacedAt)
      )
    )
  }
  yield* sweepPhotos
})
