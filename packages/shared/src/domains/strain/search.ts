import { ORDERS, type StrainLibrary } from './library'
import {
  CANNABINOIDS,
  isBounded,
  isWithin,
  type PotencyRange,
} from './potency-range'
import { PART_OF_PRODUCER, rankOf } from './relevance'
import type { Genetics } from './schema'
import { sortedBy } from './sorted-by'
import { type Listing, type Term, termOf } from './terms'
import type { TypoIndex } from './typo-index'

export const SORTS = ['relevance', ...ORDERS] as const

export interface Filters {
  readonly genetics: Genetics | 'any'
  readonly thcPct: PotencyRange
  readonly cbdPct: PotencyRange
  readonly favoritesOnly: boolean
}

export interface Criteria extends Filters {
  readonly text: string
  readonly sort: (typeof SORTS)[number]
}

export const NO_FILTERS: Filters = {
  genetics: 'any',
  thcPct: {},
  cbdPct: {},
  favoritesOnly: false,
}

export const ALL_STRAINS: Criteria = {
  ...NO_FILTERS,
  text: '',
  sort: 'relevance',
}

interface Sources {
  readonly library: StrainLibrary
  readonly favoriteIds: ReadonlySet<string>
  /** The catalogue's, once it is built. */
  readonly typos: TypoIndex | undefined
}

interface Matches {
  readonly listings: readonly Listing[]
  /** Lowest is the best match. */
  readonly placeOf?: (listing: Listing) => number
}

function matchesAsTyped(all: readonly Listing[], query: Term): Matches {
  if (!query.key) return { listings: all }
  const longest = query.words.reduce((a, b) => (b.length > a.length ? b : a))
  const ranks = new Map<Listing, number>()
  const lastResort: Listing[] = []
  for (const listing of all.filter(({ keys }) => keys.includes(longest))) {
    const rank = rankOf(listing, query)
    if (rank === PART_OF_PRODUCER) lastResort.push(listing)
    else if (rank !== undefined) ranks.set(listing, rank)
  }
  return ranks.size === 0
    ? { listings: lastResort }
    : { listings: [...ranks.keys()], placeOf: (one) => ranks.get(one) ?? 0 }
}

function nearMisses(
  all: readonly Listing[],
  query: Term,
  { library, typos }: Sources
): Matches {
  const scores = new Map([
    ...(typos?.scores(query) ?? []),
    ...library.ownTypos.scores(query),
  ])
  return {
    listings: all.filter(({ strain }) => scores.has(strain.id)),
    placeOf: ({ strain }) => -(scores.get(strain.id) ?? 0),
  }
}

function filtered(
  listings: readonly Listing[],
  filters: Filters,
  { favoriteIds }: Sources
) {
  let kept = listings
  if (filters.favoritesOnly)
    kept = kept.filter(({ strain }) => favoriteIds.has(strain.id))
  if (filters.genetics !== 'any')
    kept = kept.filter(({ strain }) => strain.genetics === filters.genetics)
  for (const key of CANNABINOIDS)
    if (isBounded(filters[key]))
      kept = kept.filter(({ strain }) => isWithin(strain[key], filters[key]))
  return kept
}

/** What seed packs add to a strain's name. */
const SEED_FORM =
  /\s(auto(matic|flower(ing)?)?|fem(ini[sz]ed|inisiert)?|regular|xx?l)\b/gi

export function searchStrains(sources: Sources, criteria: Criteria) {
  const { sort } = criteria
  const query = termOf(criteria.text)
  // Among equally good matches, the better known strain comes first.
  const all = sources.library.inOrder(
    sort !== 'relevance' ? sort : query.key ? 'rating' : 'name'
  )

  // Decided before filtering, or a strict filter would let near misses in.
  const asTyped = matchesAsTyped(all, query)
  const isNearMiss = query.key !== '' && asTyped.listings.length === 0
  const matches = isNearMiss
    ? nearMisses(all, termOf(criteria.text.replace(SEED_FORM, '')), sources)
    : asTyped
  const kept = filtered(matches.listings, criteria, sources)

  return {
    query,
    isNearMiss,
    hiddenByFilters: matches.listings.length - kept.length,
    listings:
      sort === 'relevance' && matches.placeOf
        ? sortedBy(kept, matches.placeOf)
        : kept,
  }
}
