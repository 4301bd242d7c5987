import { isEditedAfter } from '@fanleaf/shared/backup/records'
import { isRunning } from '@fanleaf/shared/plant/history'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

/** The readable entries written or edited after an instant, whatever their date. */
export const listEditedEntries = Effect.fnUntraced(function* (instant: number) {
  const diary = yield* DiaryRepository
  const isEdited = isEditedAfter(instant)
  // A diary that was closed before then has taken no entry since.
  const plants = (yield* diary.getOutline).plants.filter(
    (plant) => isRunning(plant) || isEdited(plant)
  )
  const lists = yield* Effect.forEach(plants, ({ id }) =>
    Effect.orElseSucceed(diary.listEntries(id), () => [])
  )
  return lists.flatMap((entries) => entries.filter(isEdited))
})
