import MiniSearch, { type Query } from 'minisearch'
import type { Listing, Term } from './terms'

const editsAllowedIn = ({ length }: string) =>
  length < 4 ? 0 : length < 8 ? 1 : 2

/** The text with each pair of neighbours swapped, which costs two edits. */
const swapsOf = (text: string) =>
  Array.from(
    { length: text.length < 3 ? 0 : text.length - 1 },
    (_, at) => text.slice(0, at) + text[at + 1] + text[at] + text.slice(at + 2)
  ).filter((swapped) => swapped !== text)

const nearly = (text: string, prefix = false): Query => ({
  combineWith: 'OR',
  queries: [
    { queries: [text], fuzzy: editsAllowedIn, prefix },
    ...swapsOf(text),
  ],
})

/** Finds the strains that a mistyped query may mean. */
export function typoIndex() {
  const index = new MiniSearch({
    fields: ['names', 'words'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    // A strain with many other names is no worse a match.
    searchOptions: { bm25: { k: 1.2, b: 0, d: 0.5 } },
  })

  return {
    add(listings: readonly Listing[]) {
      for (const { strain, name, aliases, producer } of listings) {
        const names = [name, ...aliases]
        index.add({
          id: strain.id,
          names: [...new Set(names.map(({ key }) => key))].join(' '),
          words: [...names, producer]
            .flatMap((term) => term?.words ?? [])
            .join(' '),
        })
      }
    },

    /** Scores by strain id. A whole name that is close scores above 0. */
    scores({ key, words }: Term): [id: string, score: number][] {
      const byWords = index.search({
        fields: ['words'],
        combineWith: 'AND',
        queries: words.map((word, at) => nearly(word, at === words.length - 1)),
      })
      const byName = index.search(nearly(key), { fields: ['names'] })
      return [
        ...byWords.map(({ id }): [string, number] => [id, 0]),
        ...byName.map(({ id, score }): [string, number] => [id, score]),
      ]
    },
  }
}

export type TypoIndex = ReturnType<typeof typoIndex>
