import type { ReadError, SaveError } from '@fanleaf/shared/diary/errors'
import * as Context from 'effect/Context'
import type * as Effect from 'effect/Effect'

/** Starts every key of the app. Erasing the diary removes them all. */
export const KEY_PREFIX = 'fanleaf/'

/** The key for a draft, a marker or the like, kept beside the diary. */
export const sideKey = (name: string) => `${KEY_PREFIX}side/${name}`

export type Pair = readonly [key: string, text: string]

export interface KeyValueStore {
  readonly get: (key: string) => Effect.Effect<string | undefined, ReadError>
  /** In the order of the keys. */
  readonly getMany: (
    keys: readonly string[]
  ) => Effect.Effect<readonly (string | undefined)[], ReadError>
  readonly keys: Effect.Effect<readonly string[], ReadError>
  /** Atomic for a short text. */
  readonly set: (key: string, text: string) => Effect.Effect<void, SaveError>
  /** Not atomic: a failure may leave some of them written. */
  readonly setMany: (pairs: readonly Pair[]) => Effect.Effect<void, SaveError>
  readonly remove: (keys: readonly string[]) => Effect.Effect<void, SaveError>
  /** Becomes the only writer, or fails with `openElsewhere`. */
  readonly acquire: Effect.Effect<void, ReadError>
  /** Becomes the only writer at the cost of the tab that was. */
  readonly takeOver: Effect.Effect<void, ReadError>
  /** Tells when another tab has taken over. Returns how to stop listening. */
  readonly onLost: (listener: () => void) => () => void
}

export class KeyValue extends Context.Service<KeyValue, KeyValueStore>()(
  'KeyValue'
) {}
