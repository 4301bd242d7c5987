import * as Effect from 'effect/Effect'
import { updateCopies } from '@/services/recovery/deletions'
import { tidyFoundPhotos } from '@/services/recovery/found-photos'
import { inTurn } from '@/services/recovery/snapshot-files'

/** Brings snapshots and undo files up to date. What fails waits for next time. */
export const keepCopies = inTurn(
  Effect.all([Effect.ignore(updateCopies), Effect.ignore(tidyFoundPhotos)])
)
