import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { requireOpenDiary } from '@/services/entries/require-open-diary'
import { releasePhotosOfEntries } from '@/services/photos/release-photos'

export const deleteEntries = Effect.fnUntraced(function* (
  entries: readonly Entry[]
) {
  const diary = yield* DiaryRepository
  yield* requireOpenDiary(entries)
  yield* releasePhotosOfEntries(entries, diary.commit({ remove: { entries } }))
  return entries
})
