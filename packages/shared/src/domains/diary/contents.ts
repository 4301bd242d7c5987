import type { Plant } from '../plant/schema'
import { digestFor } from './plant-report'
import type { Outline } from './schema'

/** How many entries and photos some plants hold together. */
export function contentsOf(outline: Outline, plants: readonly Plant[]) {
  const digests = plants.map(({ id }) => digestFor(outline, id))
  return {
    entries: digests.reduce((sum, { entryCount }) => sum + entryCount, 0),
    photos: digests.reduce((sum, { photoCount }) => sum + photoCount, 0),
  }
}
