import { photoNamesOf } from '@fanleaf/shared/backup/format'
import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { requireOpenDiary } from '@/services/entries/require-open-diary'
import { releasePhotos } from '@/services/photos/release-photos'
import { commitRemoval } from '@/services/recovery/commit-removal'

/** A new entry has nothing before it, and a deleted one nothing after. */
interface EntryChange {
  readonly before: readonly Entry[]
  readonly after: readonly Entry[]
}

/**
 * Takes a save or a deletion back. What returns is stamped anew, so that it
 * wins a merge with a backup made in between.
 */
export const revertEntries = Effect.fnUntraced(function* ({
  before,
  after,
}: EntryChange) {
  const updatedAt = yield* now
  yield* requireOpenDiary([...before, ...after])
  yield* releasePhotos(
    photoNamesOf(after),
    commitRemoval({
      remove: { entries: after },
      put: { entries: before.map((entry) => ({ ...entry, updatedAt })) },
    })
  )
})
