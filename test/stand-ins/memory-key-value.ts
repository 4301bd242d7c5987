import { ReadError, SaveError } from '@fanleaf/shared/diary/errors'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { KeyValue } from '@/services/store/key-value'

/** Android can't read back a larger value. */
const MAX_BYTES = 2_000_000

const isTooLarge = (text) =>
  text.length * 3 > MAX_BYTES &&
  new TextEncoder().encode(text).length > MAX_BYTES

/**
 * Key-value storage in a Map. As on iOS, several keys are written one by one.
 * `hooks.beforeRead(key)` and `hooks.beforeWrite(key, text)` see every single
 * key, with no text for a removal, and fail the call by throwing.
 */
export function memoryKeyValue(values = new Map()) {
  const hooks = { beforeRead: undefined, beforeWrite: undefined }
  const listeners = new Set()
  let isElsewhere = false

  const reading = (read) =>
    Effect.try({
      try: read,
      catch: (cause) => new ReadError({ reason: 'unavailable', cause }),
    })
  const get = (key) => {
    hooks.beforeRead?.(key)
    return values.get(key)
  }
  const write = (pairs) =>
    Effect.try({
      try() {
        for (const [key, text] of pairs) {
          hooks.beforeWrite?.(key, text)
          if (isElsewhere) throw new Error('Another tab has the diary')
          if (text === undefined) values.delete(key)
          else if (isTooLarge(text)) throw new Error(`${key} is above 2 MB`)
          else values.set(key, text)
        }
      },
      catch: (cause) => new SaveError({ cause }),
    })

  const store = {
    get: (key) => reading(() => get(key)),
    getMany: (keys) => reading(() => keys.map(get)),
    keys: reading(() => [...values.keys()]),
    set: (key, text) => write([[key, text]]),
    setMany: write,
    remove: (keys) => write(keys.map((key) => [key])),
    acquire: Effect.suspend(() =>
      isElsewhere
        ? Effect.fail(new ReadError({ reason: 'openElsewhere', cause: null }))
        : Effect.void
    ),
    takeOver: Effect.sync(() => {
      isElsewhere = false
    }),
    onLost(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }

  return {
    layer: Layer.succeed(KeyValue, store),
    store,
    values,
    hooks,
    loseToAnotherTab() {
      isElsewhere = true
      for (const listener of listeners) listener()
    },
  }
}
