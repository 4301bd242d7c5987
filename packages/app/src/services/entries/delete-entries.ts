import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { requireOpenDiary } from '@/services/entries/require-open-diary'

export const deleteEntries = Effect.fnUntraced(function* (
  entries: readonly Entry[]
) {
  const diary = yield* DiaryRepository
  yield* requireOpenDiary(entries)
  yield* diary.commit({ remove: { entries } })
  return entries
})
