import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { diaryAfterUndo } from '@fanleaf/shared/backup/undo'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import {
  listPendingUndos,
  readUndoDiary,
  removeUndo,
} from '@/services/backup/undo-files'
import { DiaryRepository } from '@/services/diary/repository'
import { releasePhotos } from '@/services/photos/release-photos'
import { finishUndos } from '@/services/recovery/deletions'
import { mendDiary } from '@/services/recovery/mend-diary'
import { inTurn } from '@/services/recovery/snapshot-files'

class NothingToUndo extends Schema.TaggedError<NothingToUndo>()(
  'NothingToUndo',
  {}
) {}

/** Brings back the diary from before the last replace, with the changes since. */
export const undoReplace = Effect.gen(function* () {
  const repository = yield* DiaryRepository
  const [undo] = yield* listPendingUndos
  if (!undo) return yield* new NothingToUndo()
  const { replacedAt } = undo
  yield* inTurn(Effect.ignore(finishUndos))
  const before = yield* readUndoDiary(replacedAt)
  const present = yield* mendDiary
  const undoing = repository
    .replaceAll(diaryAfterUndo(before, present, undo, Date.now()))
    .pipe(
      Effect.andThen(Effect.ignore(removeUndo(replacedAt))),
      Effect.uninterruptible
    )
  yield* releasePhotos(photoNamesOf(present.entries), undoing)
})
