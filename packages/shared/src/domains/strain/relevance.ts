import type { Listing, Term } from './terms'

// How a text fits a term, best first.
const WHOLE = 0
const WHOLE_WORD = 1
const START = 2
const WORD_START = 3
const INSIDE_WORD = 4
const NONE = 5

// Any shorter, and "og" would find every dog.
const TELLING_LENGTH = 3

function fitOf({ key, edges }: Term, text: string) {
  if (key === text) return WHOLE
  const isTelling = text.length >= TELLING_LENGTH
  let best = NONE
  for (let at = key.indexOf(text); at >= 0; at = key.indexOf(text, at + 1)) {
    const end = at + text.length
    if (edges.includes(at)) {
      if (isTelling && edges.includes(end)) return WHOLE_WORD
      best = Math.min(best, at === 0 ? START : WORD_START)
    } else if (isTelling && !hasEdgeBetween(edges, at, end))
      best = Math.min(best, INSIDE_WORD)
  }
  return best
}

/** "Alpha Zebra" is no haze. */
const hasEdgeBetween = (edges: Term['edges'], start: number, end: number) =>
  edges.some((edge) => edge > start && edge < end)

// Each fit has two ranks: the name's, then another name's.
const SCATTERED_WORDS = 2 * NONE
const PRODUCER = SCATTERED_WORDS + 1
/** Counts only where nothing else does: "haze" is not after Hazeman Seeds. */
export const PART_OF_PRODUCER = PRODUCER + 1

function hasEveryWord({ name, aliases, producer }: Listing, query: Term) {
  const terms = [name, ...aliases, producer]
  return query.words.every((word) =>
    terms.some((term) => term && fitOf(term, word) < NONE)
  )
}

/** How well a strain matches a query as typed: 0 is best, undefined not at all. */
export function rankOf(listing: Listing, query: Term) {
  let rank = 2 * fitOf(listing.name, query.key)
  for (const alias of listing.aliases)
    rank = Math.min(rank, 2 * fitOf(alias, query.key) + 1)
  if (rank < SCATTERED_WORDS) return rank

  const fit = listing.producer ? fitOf(listing.producer, query.key) : NONE
  if (fit <= WHOLE_WORD) return PRODUCER
  if (query.words.length > 1 && hasEveryWord(listing, query))
    return fit < NONE ? PRODUCER : SCATTERED_WORDS
  return fit < NONE ? PART_OF_PRODUCER : undefined
}

/** The other name that a query found, where the name itself doesn't show why. */
export const matchedAliasOf = ({ name, aliases }: Listing, query: Term) =>
  query.key && fitOf(name, query.key) === NONE
    ? aliases.find((alias) => fitOf(alias, query.key) < NONE)?.text
    : undefined
