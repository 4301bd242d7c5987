import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { keepPhotosBesides } from '@/services/recovery/found-photos'
import { readRemains } from '@/services/recovery/read-remains'

/** Puts what is left of the diary in its place, in one commit. */
export const recoverDiary = Effect.fnUntraced(function* (ownerName: string) {
  const diary = yield* readRemains(ownerName)
  yield* keepPhotosBesides(diary.entries)
  yield* (yield* DiaryRepository).replaceAll(diary)
})
