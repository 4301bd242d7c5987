import { COLLECTION_NAMES, FORMAT_VERSION } from '@fanleaf/shared/diary/schema'
import { SERIES_NAMES, type SeriesName } from '@fanleaf/shared/diary/series'
import { Settings } from '@fanleaf/shared/settings/schema'
import * as Schema from 'effect/Schema'
import { KEY_PREFIX } from '@/services/store/key-value'

// docs/storage.md draws the tree that these values form.

export const ROOT_KEY = `${KEY_PREFIX}root`
export const VALUE_PREFIX = `${KEY_PREFIX}value/`

export const MAX_CHUNK_RECORDS = 200
export const MAX_CHUNK_BYTES = 256_000
export const MAX_PAGE_ROWS = 8

/** A key starts with its folder, so a sweep knows its owner without a read. */
export const CORE_FOLDER = `${VALUE_PREFIX}core/`
export const seriesPrefix = (name: SeriesName) => `${VALUE_PREFIX}${name}/`
export const seriesFolder = (name: SeriesName, owner: string) =>
  `${seriesPrefix(name)}${owner}/`
export const folderOf = (key: string) => key.slice(0, key.lastIndexOf('/') + 1)

/** The rest of a key after its folder. */
const Ref = Schema.String
const Refs = Schema.Array(Ref)

/** All that the root of any version must have. */
export const Versioned = Schema.Struct({ format: Schema.Int })

export const Root = Schema.Struct({
  format: Schema.Literal(FORMAT_VERSION),
  top: Ref,
})

export const Top = Schema.Struct({
  settings: Settings,
  collections: Schema.Record(Schema.Literals(COLLECTION_NAMES), Refs),
  pages: Schema.Record(Schema.Literals(SERIES_NAMES), Refs),
})
export type Top = typeof Top.Type

/** One plant's entries, or one import's hours. */
const Row = Schema.Struct({
  owner: Schema.String,
  index: Ref,
  chunkCount: Schema.Natural,
  /** The list of the photo files that a plant's entries show. */
  photos: Refs,
  /** A plant's digest, decoded when first asked for. */
  digest: Schema.optionalKey(Schema.Unknown),
})
export type Row = typeof Row.Type

export const Rows = Schema.Array(Row)

/** A series' chunks, oldest first, each with the instant of its first record. */
export const Index = Schema.Array(
  Schema.Struct({ ref: Ref, from: Schema.Finite })
)
