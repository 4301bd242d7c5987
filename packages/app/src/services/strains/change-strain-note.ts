import type { StrainNoteChange } from '@fanleaf/shared/strain/draft'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'
import { commitRemoval } from '@/services/recovery/commit-removal'

export const changeStrainNote = Effect.fnUntraced(function* (
  change: StrainNoteChange
) {
  const diary = yield* DiaryRepository
  const { strainNotes } = yield* diary.getOutline
  const changed = {
    ...strainNotes.find(({ strainId }) => strainId === change.strainId),
    ...change,
    updatedAt: yield* now,
  }
  yield* changed.rating === undefined && changed.note === undefined
    ? commitRemoval({ remove: { strainNotes: [change.strainId] } })
    : diary.commit({ put: { strainNotes: [changed] } })
})
