import { effectPacer } from '@fanleaf/shared/common/pace'
import * as Effect from 'effect/Effect'

const BATCH = 50

/** Works through a long list, letting keystrokes and frames in between. */
export const inBatches = Effect.fnUntraced(function* <T>(
  items: readonly T[],
  work: (batch: readonly T[]) => void
) {
  const pace = effectPacer()
  for (let start = 0; start < items.length; start += BATCH) {
    work(items.slice(start, start + BATCH))
    yield* pace
  }
})
