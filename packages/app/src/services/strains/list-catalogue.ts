import { type Listing, listingOf } from '@fanleaf/shared/strain/terms'
import * as Effect from 'effect/Effect'
import { StrainCatalogue } from '@/services/strains/catalogue'
import { inBatches } from '@/services/strains/in-batches'

export const listCatalogue = Effect.gen(function* () {
  const strains = yield* StrainCatalogue.use(({ load }) => load)
  // Parsing the file has used up this frame.
  yield* Effect.sleep(1)
  const listings: Listing[] = []
  yield* inBatches(strains, (batch) => listings.push(...batch.map(listingOf)))
  return listings
})
