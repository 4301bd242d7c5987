import * as Effect from 'effect/Effect'

const SLICE_MS = 16

// Whichever comes first: Android stops timers while the app is in the background,
// and a busy browser is never idle. React Native's setImmediate is a microtask.
const nextTurn = () =>
  new Promise((resolve) => {
    setTimeout(resolve)
    globalThis.requestIdleCallback?.(resolve)
  })

/**
 * Await the result between the steps of long work: now and then it lets touches
 * and frames through.
 */
export function pacer() {
  let since = Date.now()
  const rest = async () => {
    await nextTurn()
    since = Date.now()
  }
  return () => (Math.abs(Date.now() - since) < SLICE_MS ? undefined : rest())
}

/** The same as an effect to run between steps. */
export function effectPacer() {
  const pause = pacer()
  return Effect.suspend(() => {
    const rest = pause()
    return rest ? Effect.promise(() => rest) : Effect.void
  })
}
