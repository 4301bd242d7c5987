import type { Strain, StrainNote } from './schema'
import { sortedBy } from './sorted-by'
import { type Listing, listingOf } from './terms'
import { typoIndex } from './typo-index'

export const ORDERS = ['name', 'thcPct', 'cbdPct', 'rating'] as const
export type Order = (typeof ORDERS)[number]

const UNKNOWN = -1

const byName = ({ name: a }: Listing, { name: b }: Listing) =>
  a.key < b.key ? -1 : a.key > b.key ? 1 : 0

/** The catalogue and the grower's own strains, each order sorted only once. */
export function strainLibrary(
  catalogue: readonly Listing[],
  ownStrains: readonly Strain[],
  notes: readonly StrainNote[]
) {
  const own = ownStrains.map(listingOf)
  const ownIds = new Set(ownStrains.map(({ id }) => id))
  const ownTypos = typoIndex()
  ownTypos.add(own)
  const ownRatings = new Map(notes.map((note) => [note.strainId, note.rating]))

  const alphabetical = catalogue.concat(own).sort(byName)
  const sorted: Partial<Record<Order, readonly Listing[]>> = {}

  const highestFirst = (figure: Exclude<Order, 'name'>) =>
    sortedBy(alphabetical, ({ strain }) => {
      const ownRating = figure === 'rating' ? ownRatings.get(strain.id) : null
      return -(ownRating ?? strain[figure] ?? UNKNOWN)
    })

  return {
    ownIds,
    ownTypos,
    ownRatings,
    inOrder(order: Order) {
      sorted[order] ??= order === 'name' ? alphabetical : highestFirst(order)
      return sorted[order]
    },
  }
}

export type StrainLibrary = ReturnType<typeof strainLibrary>
