const WORK_MS = 32

/** Reports the share done, and lets the screen draw and the grower cancel. */
export type Pause = (share: number) => Promise<void>

export function pacer(
  onProgress: ((share: number) => void) | undefined,
  signal: AbortSignal | undefined
): Pause {
  let rested = Date.now()
  return async (share) => {
    onProgress?.(share)
    if (Math.abs(Date.now() - rested) >= WORK_MS) {
      await new Promise((resume) => setTimeout(resume, 0))
      rested = Date.now()
    }
    if (signal?.aborted) throw signal.reason ?? new Error('Aborted')
  }
}

/** The pause of a step that takes the work from one share to another. */
export const between =
  (pause: Pause, from: number, to: number): Pause =>
  (share) =>
    pause(Math.min(to, from + share * (to - from)))
