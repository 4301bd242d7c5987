import { memoize } from 'effect/Function'
import { matcherFor, searchable } from '../common/word-search'
import { dosesOf, type Entry } from './schema'

const textOf = memoize((entry: Entry) =>
  searchable(
    [entry.note, ...dosesOf(entry).map(({ product }) => product)].join(' ')
  )
)

/** The entries whose note and products hold every word of a query. */
export function searchEntries(entries: readonly Entry[], query: string) {
  if (!query.trim()) return entries
  const matches = matcherFor(query)
  return entries.filter(
    (entry) => (entry.note || entry.product) && matches(textOf(entry))
  )
}
