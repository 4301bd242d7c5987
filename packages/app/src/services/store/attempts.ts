import { ReadError, SaveError } from '@fanleaf/shared/diary/errors'
import * as Effect from 'effect/Effect'

export const saveError = (cause: unknown) =>
  cause instanceof SaveError ? cause : new SaveError({ cause })

export const openElsewhere = () =>
  new ReadError({ reason: 'openElsewhere', cause: 'Another tab has the diary' })

export const tryRead = <A>(read: () => Promise<A>) =>
  Effect.tryPromise({
    try: read,
    catch: (cause) => new ReadError({ reason: 'unavailable', cause }),
  })

export const tryWrite = (write: () => Promise<void>) =>
  Effect.tryPromise({ try: write, catch: saveError })

export const tryDecode = <A>(decode: () => A) =>
  Effect.try({
    try: decode,
    catch: (cause) => new ReadError({ reason: 'damaged', cause }),
  })

export const tryPlan = <A>(plan: () => A) =>
  Effect.try({ try: plan, catch: saveError })

export const saving = Effect.mapError(
  (cause: unknown) => new SaveError({ cause })
)
