import { PhotoName } from '@fanleaf/shared/common/fields'
import { chunksOf } from 'effect/Array'
import * as Effect from 'effect/Effect'
import * as Option from 'effect/Option'
import * as Schema from 'effect/Schema'
import { Ids } from '@/services/ids/ids'
import { KeyValue, sideKey } from '@/services/store/key-value'

// A photo is noted as loose before its file is written, and before a commit
// that may drop its last entry. The sweep looks at no other file, so a diary
// that fell back to an older state never costs a newer photo. Each note has a
// key of its own, so no write can undo another.
const PREFIX = sideKey('loose-photos/')

/** A restore notes whole diaries, and Android can't read back a large value. */
const NAMES_PER_NOTE = 3000

const decode = Schema.decodeUnknownOption(
  Schema.fromJsonString(Schema.Array(PhotoName))
)

export const noteLoosePhotos = Effect.fnUntraced(function* (
  names: readonly string[]
) {
  for (const some of chunksOf(names, NAMES_PER_NOTE)) {
    const key = PREFIX + (yield* Ids).next()
    yield* (yield* KeyValue).set(key, JSON.stringify(some))
  }
})

export const listLoosePhotos = Effect.gen(function* () {
  const storage = yield* KeyValue
  const keys = (yield* storage.keys).filter((key) => key.startsWith(PREFIX))
  const texts = keys.length > 0 ? yield* storage.getMany(keys) : []
  return keys.map((key, index) => ({
    key,
    names: Option.getOrUndefined(decode(texts[index])) ?? [],
  }))
})
