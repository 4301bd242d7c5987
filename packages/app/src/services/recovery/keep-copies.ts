import * as Effect from 'effect/Effect'
import { dropExpiredUndo } from '@/services/backup/drop-expired-undo'
import { finishDeletions } from '@/services/recovery/deletions'
import { tidyFoundPhotos } from '@/services/recovery/found-photos'
import { inTurn } from '@/services/recovery/snapshot-files'
import { takeSnapshot } from '@/services/recovery/take-snapshot'

/** Brings snapshots and undo files up to date. What fails waits for next time. */
export const keepCopies = inTurn(
  Effect.all([
    Effect.ignore(dropExpiredUndo),
    Effect.ignore(finishDeletions),
    Effect.ignore(takeSnapshot),
    Effect.ignore(tidyFoundPhotos),
  ])
)
