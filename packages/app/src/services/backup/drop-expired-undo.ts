import * as Effect from 'effect/Effect'
import { listUndos, removeUndo } from '@/services/backup/undo-files'

/** Removes what can no longer be undone. Its photos are left to the sweep. */
export const dropExpiredUndo = Effect.gen(function* () {
  for (const { replacedAt, expiresAt } of yield* listUndos) {
    if (Date.now() >= expiresAt) yield* removeUndo(replacedAt)
  }
})
