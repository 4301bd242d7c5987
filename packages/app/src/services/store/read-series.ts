import { PhotoName } from '@fanleaf/shared/common/fields'
import type { RecordOf } from '@fanleaf/shared/diary/integrity'
import type { SeriesName } from '@fanleaf/shared/diary/series'
import { decodePart } from '@fanleaf/shared/diary/stored-form'
import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { memoize } from 'effect/Function'
import * as Schema from 'effect/Schema'
import { refsOf } from '@/services/store/batch'
import { Index, type Row, seriesFolder } from '@/services/store/format'
import type { KeyValueStore } from '@/services/store/key-value'
import { readValue, readValues } from '@/services/store/read-values'

export interface Chunk<R> {
  readonly ref: string
  readonly from: number
  /** Oldest first, and never empty. */
  readonly records: readonly R[]
}

const NO_CHUNKS: readonly never[] = []
const decodeIndex = Schema.decodeUnknownSync(Index)
const decodePhotos = Schema.decodeUnknownSync(Schema.Array(PhotoName))

export const photosIn = memoize(({ records }: Chunk<Entry>) => {
  const photos: string[] = []
  for (const { photoUri } of records) if (photoUri) photos.push(photoUri)
  return photos
})

/** Reads the values below a row, and keeps its chunks while the row lives. */
export function seriesReader(storage: KeyValueStore) {
  const loaded: {
    [K in SeriesName]: WeakMap<Row, readonly Chunk<RecordOf<K>>[]>
  } = { entries: new WeakMap(), sensorHours: new WeakMap() }

  const chunksOf = Effect.fnUntraced(function* <K extends SeriesName>(
    name: K,
    row: Row | undefined,
    pace?: Effect.Effect<void>
  ) {
    const known: readonly Chunk<RecordOf<K>>[] | undefined = row
      ? loaded[name].get(row)
      : undefined
    if (!row || known) return known ?? NO_CHUNKS

    const folder = seriesFolder(name, row.owner)
    const index = yield* readValue(storage, folder + row.index, decodeIndex)
    const lists = yield* readValues(
      storage,
      folder,
      refsOf(index),
      (json): readonly RecordOf<K>[] => decodePart(name, json),
      pace
    )
    // A read that ran alongside may have finished first.
    const chunks =
      loaded[name].get(row) ??
      index.map((chunk, at) => ({ ...chunk, records: lists[at] ?? [] }))
    loaded[name].set(row, chunks)
    return chunks
  })

  const photosOf = (row: Row) => {
    const fromEntries = Effect.map(chunksOf('entries', row), (chunks) =>
      chunks.flatMap(photosIn)
    )
    if (loaded.entries.has(row)) return fromEntries
    const folder = seriesFolder('entries', row.owner)
    return readValues(storage, folder, row.photos, decodePhotos).pipe(
      Effect.map((lists) => lists.flat()),
      Effect.catch(() => fromEntries)
    )
  }

  return {
    chunksOf,
    photosOf,
    remember<K extends SeriesName>(
      name: K,
      row: Row,
      chunks: readonly Chunk<RecordOf<K>>[]
    ) {
      loaded[name].set(row, chunks)
    },
  }
}
export type SeriesReader = ReturnType<typeof seriesReader>
