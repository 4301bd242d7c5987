import { effectPacer } from '@fanleaf/shared/common/pace'
import * as Effect from 'effect/Effect'
import { tryDecode } from '@/services/store/attempts'
import type { KeyValueStore } from '@/services/store/key-value'

/** Bounds how much text crosses from the native side at once. */
const KEYS_PER_READ = 32

type Decode<A> = (json: unknown) => A

export function parseStored(text: string | undefined): unknown {
  if (text === undefined) throw new Error('A stored value is missing')
  return JSON.parse(text)
}

export const decodeText = <A>(text: string | undefined, decode: Decode<A>) =>
  tryDecode(() => decode(parseStored(text)))

export const readValue = <A>(
  storage: KeyValueStore,
  key: string,
  decode: Decode<A>
) => Effect.flatMap(storage.get(key), (text) => decodeText(text, decode))

export const readValues = Effect.fnUntraced(function* <A>(
  storage: KeyValueStore,
  folder: string,
  refs: readonly string[],
  decode: Decode<A>,
  pace = effectPacer()
) {
  const values: A[] = []
  for (let start = 0; start < refs.length; start += KEYS_PER_READ) {
    const group = refs.slice(start, start + KEYS_PER_READ)
    const texts = yield* storage.getMany(group.map((ref) => folder + ref))
    for (const text of texts) {
      if (values.length > 0) yield* pace
      values.push(yield* decodeText(text, decode))
    }
  }
  return values
})
