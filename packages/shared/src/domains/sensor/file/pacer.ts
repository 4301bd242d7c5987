import { pacer as framePacer } from '../../common/pace'

/** Reports the share done, and lets the screen draw and the grower cancel. */
export type Pause = (share: number) => Promise<void>

export const ROWS_PER_PAUSE = 2048

export function pacer(
  onProgress: ((share: number) => void) | undefined,
  signal: AbortSignal | undefined
): Pause {
  const pause = framePacer()
  return async (share) => {
    onProgress?.(share)
    await pause()
    if (signal?.aborted) throw signal.reason ?? new Error('Aborted')
  }
}

/** The pause of a step that takes the work from one share to another. */
export const between =
  (pause: Pause, from: number, to: number): Pause =>
  (share) =>
    pause(Math.min(to, from + share * (to - from)))
