import * as Effect from 'effect/Effect'
import { drain } from '@/services/files/drain'
import type { Pieces } from '@/services/files/file-store'

/** Each piece becomes a blob at once, which the browser can move to disk. */
export const blobOf = Effect.fnUntraced(function* (
  pieces: Pieces,
  type: string
) {
  const parts: Blob[] = []
  yield* drain(pieces, (piece) =>
    parts.push(new Blob([piece as Uint8Array<ArrayBuffer>]))
  )
  const blob = new Blob(parts, { type })
  // A blob that found no room fails only when it is read.
  yield* Effect.tryPromise(() => blob.slice(-1).arrayBuffer())
  return blob
})
