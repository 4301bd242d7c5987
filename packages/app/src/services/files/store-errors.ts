import { ReadError, SaveError } from '@fanleaf/shared/diary/errors'
import * as Effect from 'effect/Effect'

export const reading = <A>(read: () => Promise<A>) =>
  Effect.tryPromise({
    try: read,
    catch: (cause) => new ReadError({ reason: 'unavailable', cause }),
  })

export const saving = Effect.mapError(
  (cause: unknown) => new SaveError({ cause })
)
