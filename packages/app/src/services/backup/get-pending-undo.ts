import { momentAt } from '@fanleaf/shared/calendar/moment'
import * as Effect from 'effect/Effect'
import { listPendingUndos } from '@/services/backup/undo-files'

/** The replace that `undoReplace` would undo, or null. */
export const getPendingUndo = Effect.map(listPendingUndos, ([newest]) =>
  newest
    ? {
        replacedAt: momentAt(new Date(newest.replacedAt)),
        expiresAt: momentAt(new Date(newest.expiresAt)),
      }
    : null
)
