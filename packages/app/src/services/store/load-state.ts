import { ReadError } from '@fanleaf/shared/diary/errors'
import { COLLECTION_NAMES, FORMAT_VERSION } from '@fanleaf/shared/diary/schema'
import type { Core, SeriesName } from '@fanleaf/shared/diary/series'
import { sparseDecoder } from '@fanleaf/shared/diary/sparse-decoder'
import { decodePart } from '@fanleaf/shared/diary/stored-form'
import * as Effect from 'effect/Effect'
import { tryDecode } from '@/services/store/attempts'
import {
  CORE_FOLDER,
  ROOT_KEY,
  Root,
  Rows,
  Top,
  Versioned,
} from '@/services/store/format'
import type { KeyValueStore } from '@/services/store/key-value'
import {
  decodeText,
  parseStored,
  readValue,
} from '@/services/store/read-values'
import { EMPTY_STATE, type State } from '@/services/store/state'

/** Reads the root, the top index, and then all that it names: three reads. */
export const loadState = Effect.fnUntraced(function* (storage: KeyValueStore) {
  const rootText = yield* storage.get(ROOT_KEY)
  if (rootText === undefined) return EMPTY_STATE

  const { format } = yield* decodeText(rootText, sparseDecoder(Versioned))
  if (format > FORMAT_VERSION)
    return yield* new ReadError({ reason: 'newerFormat', cause: format })
  const root = yield* decodeText(rootText, sparseDecoder(Root))
  const top = yield* readValue(
    storage,
    CORE_FOLDER + root.top,
    sparseDecoder(Top)
  )

  const refs = Object.values({ ...top.collections, ...top.pages }).flat()
  const texts = yield* storage.getMany(refs.map((ref) => CORE_FOLDER + ref))
  const jsonAt = (ref: string) => parseStored(texts[refs.indexOf(ref)])
  const pagesOf = (name: SeriesName) =>
    top.pages[name].map((ref) => ({
      ref,
      rows: sparseDecoder(Rows)(jsonAt(ref)),
    }))

  return yield* tryDecode((): State => {
    const collections = COLLECTION_NAMES.map((name) => [
      name,
      decodePart(name, top.collections[name].flatMap(jsonAt)),
    ])
    return {
      core: {
        settings: top.settings,
        ...Object.fromEntries(collections),
      } as Core,
      pages: {
        entries: pagesOf('entries'),
        sensorHours: pagesOf('sensorHours'),
      },
      refs: { top: root.top, ...top.collections },
    }
  })
})
