import { BackupError, refusal } from '@fanleaf/shared/backup/errors'
import * as Effect from 'effect/Effect'

/** Runs archive code. What fails without a cause of its own is the device. */
export const attempt = <A>(run: () => Promise<A>) =>
  Effect.tryPromise({
    try: run,
    catch: (cause) =>
      cause instanceof BackupError ? cause : refusal('unreadable'),
  })
