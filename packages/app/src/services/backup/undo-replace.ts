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
import { mendDiary } from '@/services/recovery/mend-diary'

class NothingToUndo extends Schema.TaggedError<NothingToUndo>()(
  'NothingToUndo',
  {}
) {}

/** Brings back the diary from before the last replace, and keeps later edits. */
export const undoReplace = Effect.gen(function* () {
  const repository = yield* DiaryRepository
  const [undo] = yield* listPendingUndos
  const { replacedAt } = undo ?? (yield* new NothingToUndo())
  const before = yield* readUndoDiary(replacedAt)
  const present = yield* mendDiary
  const undoing = repository
    .replaceAll(diaryAfterUndo(before, present, replacedAt, Date.now()))
    .pipe(
      Effect.andThen(Effect.ignore(removeUndo(replacedAt))),
      Effect.uninterruptible
    )
  yield* releasePhotos(photoNamesOf(present.entries), undoing)
})
