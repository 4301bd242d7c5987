import type { EntryInput } from '@fanleaf/shared/entry/read-draft'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'
import { requireOpenDiary } from '@/services/entries/require-open-diary'
import { Ids } from '@/services/ids/ids'

/** Saves new or edited entries in one commit. */
export const saveEntries = Effect.fnUntraced(function* (
  inputs: readonly EntryInput[]
) {
  const diary = yield* DiaryRepository
  const ids = yield* Ids
  const updatedAt = yield* now
  const entries = inputs.map((input) => ({
    ...input,
    id: input.id ?? ids.next(),
    updatedAt,
  }))
  yield* requireOpenDiary(entries)
  yield* diary.commit({ put: { entries } })
  return entries
})
