import { folded } from './folded'

// Phone keyboards differ in the apostrophe that they type.
export const searchable = (text: string) =>
  folded(text).replace(/ß/g, 'ss').replace(/[‘’]/g, "'")

/** Tests whether a `searchable` text holds every word of a query. */
export function matcherFor(query: string) {
  const words = searchable(query).split(/\s+/)
  return (text: string) => words.every((word) => text.includes(word))
}
