import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { requireOpenDiary } from '@/services/entries/require-open-diary'
import { releasePhotosOfEntries } from '@/services/photos/release-photos'
import { commitRemoval } from '@/services/recovery/commit-removal'

export const deleteEntries = Effect.fnUntraced(function* (
  entries: readonly Entry[]
) {
  yield* requireOpenDiary(entries)
  yield* releasePhotosOfEntries(entries, commitRemoval({ remove: { entries } }))
  return entries
})
