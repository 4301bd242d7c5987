/** Records handled between two chances to pause. */
export const BATCH = 250

const SLICE_MS = 30

/** Await the result between batches: now and then it lets a frame draw. */
export function pacer() {
  let since = Date.now()
  return async () => {
    if (Date.now() - since < SLICE_MS) return
    await new Promise((resolve) => setTimeout(resolve))
    since = Date.now()
  }
}
