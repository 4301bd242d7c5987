import { folded } from '../common/folded'
import type { Strain } from './schema'

const SPELT_OUT: Readonly<Record<string, string>> = {
  '&': ' and ',
  '+': ' plus ',
  ß: 'ss',
  ø: 'o',
}
// Digits, or letters of any script. The gap holds typographic punctuation.
const WORD = /\d+|[a-z\u00c0-\u1fff\u2070-\uffff]+/g

/** The words of a text, without case, accents and punctuation. */
export const wordsOf = (text: string): readonly string[] =>
  folded(text)
    .replace(/[&+ßø]/g, (sign) => SPELT_OUT[sign] ?? sign)
    .match(WORD) ?? []

/** A name, ready to be searched. */
export interface Term {
  readonly text: string
  readonly words: readonly string[]
  /** The words run together. */
  readonly key: string
  /** Where in the key a word starts or ends. */
  readonly edges: readonly number[]
}

export function termOf(text: string): Term {
  const words = wordsOf(text)
  const edges = [0]
  let key = ''
  for (const word of words) {
    key += word
    edges.push(key.length)
  }
  return { text, words, key, edges }
}

export interface Listing {
  readonly strain: Strain
  readonly name: Term
  readonly aliases: readonly Term[]
  readonly producer: Term | undefined
  /** All of their keys, to rule a strain out with one look. */
  readonly keys: string
}

export function listingOf(strain: Strain): Listing {
  const name = termOf(strain.name)
  const aliases = strain.aliases?.map(termOf) ?? []
  const producer = strain.producer ? termOf(strain.producer) : undefined
  const keys = [name, ...aliases, producer].map((term) => term?.key).join(' ')
  return { strain, name, aliases, producer, keys }
}
