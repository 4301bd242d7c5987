import * as Effect from 'effect/Effect'

const SLICE_MS = 16

/**
 * An effect to run between the steps of long work, which lets touches and
 * frames through. It takes a timer: React Native's setImmediate is a microtask.
 */
export function pacer() {
  let since = Date.now()
  const rest = Effect.map(Effect.sleep(1), () => {
    since = Date.now()
  })
  return Effect.suspend(() =>
    Date.now() - since < SLICE_MS ? Effect.void : rest
  )
}
