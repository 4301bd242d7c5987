import * as Effect from 'effect/Effect'
import type { Pieces } from '@/services/files/file-store'

/**
 * Hands over each piece in turn. An interruption waits for the piece under
 * way, so that nothing is written after the clean-up.
 */
export const drain = (pieces: Pieces, take: (piece: Uint8Array) => unknown) =>
  Effect.callback<void, unknown>((resume, signal) => {
    const run = async () => {
      for await (const piece of pieces) {
        if (signal.aborted) return
        await take(piece)
      }
    }
    const settled = run().then(
      () => resume(Effect.void),
      (cause) => resume(Effect.fail(cause))
    )
    return Effect.promise(() => settled)
  })
