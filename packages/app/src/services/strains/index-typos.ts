import type { Listing } from '@fanleaf/shared/strain/terms'
import { typoIndex } from '@fanleaf/shared/strain/typo-index'
import * as Effect from 'effect/Effect'
import { inBatches } from '@/services/strains/in-batches'

export const indexTypos = Effect.fnUntraced(function* (
  listings: readonly Listing[]
) {
  // The list is drawn first.
  yield* Effect.sleep(1)
  const index = typoIndex()
  yield* inBatches(listings, index.add)
  return index
})
