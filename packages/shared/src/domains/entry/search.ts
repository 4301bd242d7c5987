import { memoize } from 'effect/Function'
import { folded } from '../common/folded'
import { dosesOf, type Entry } from './schema'

// Phone keyboards differ in the apostrophe that they type.
const plain = (text: string) =>
  folded(text).replace(/ß/g, 'ss').replace(/[‘’]/g, "'")

const textOf = memoize((entry: Entry) =>
  plain([entry.note, ...dosesOf(entry).map(({ product }) => product)].join(' '))
)

/** The entries whose note and products hold every word of a query. */
export function searchEntries(entries: readonly Entry[], query: string) {
  const words = plain(query).match(/\S+/g)
  if (!words) return entries
  return entries.filter(
    (entry) =>
      (entry.note || entry.product) &&
      words.every((word) => textOf(entry).includes(word))
  )
}
