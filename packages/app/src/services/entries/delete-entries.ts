import { photoNamesOf } from '@fanleaf/shared/backup/format'
import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { requireOpenDiary } from '@/services/entries/require-open-diary'
import { releasePhotosLater } from '@/services/photos/release-photos'
import { commitRemoval } from '@/services/recovery/commit-removal'

/** Their photos stay until `makeFinal` is run, or else until the next launch. */
export const deleteEntries = Effect.fnUntraced(function* (
  entries: readonly Entry[]
) {
  yield* requireOpenDiary(entries)
  const makeFinal = yield* releasePhotosLater(
    photoNamesOf(entries),
    commitRemoval({ remove: { entries } })
  )
  return { entries, makeFinal }
})
