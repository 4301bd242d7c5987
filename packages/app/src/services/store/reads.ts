import { effectPacer } from '@fanleaf/shared/common/pace'
import { OWNERS, type RecordOf } from '@fanleaf/shared/diary/integrity'
import type { Diary } from '@fanleaf/shared/diary/schema'
import type { SeriesName } from '@fanleaf/shared/diary/series'
import type { Entry } from '@fanleaf/shared/entry/schema'
import type { SensorHour } from '@fanleaf/shared/sensor/schema'
import * as Effect from 'effect/Effect'
import { memoize } from 'effect/Function'
import type { Chunk, SeriesReader } from '@/services/store/read-series'
import { rowOf, type State } from '@/services/store/state'

// concat copies whole arrays, where flatMap visits every record.
const joined = <R>(chunks: readonly Chunk<R>[]) =>
  ([] as R[]).concat(...chunks.map(({ records }) => records))

const newestFirst = memoize((chunks: readonly Chunk<Entry>[]) =>
  joined(chunks).reverse()
)
const oldestFirst = memoize(joined<SensorHour>)

export const readEntries =
  (plantId: string) =>
  ({ pages }: State, reader: SeriesReader) =>
    Effect.map(
      reader.chunksOf('entries', rowOf(pages.entries, plantId)),
      newestFirst
    )

export const readSensorHours =
  (importId: string) =>
  ({ pages }: State, reader: SeriesReader) =>
    Effect.map(
      reader.chunksOf('sensorHours', rowOf(pages.sensorHours, importId)),
      oldestFirst
    )

export const readPhotosInUse = ({ pages }: State, reader: SeriesReader) =>
  Effect.forEach(
    pages.entries.flatMap(({ rows }) => rows),
    reader.photosOf,
    { concurrency: 16 }
  ).pipe(Effect.map((lists) => new Set(lists.flat())))

export const readWholeDiary = Effect.fnUntraced(function* (
  { core, pages }: State,
  reader: SeriesReader
) {
  const pace = effectPacer()
  const all = Effect.fnUntraced(function* <K extends SeriesName>(name: K) {
    const chunks: Chunk<RecordOf<K>>[] = []
    for (const { id } of core[OWNERS[name].list]) {
      yield* pace
      chunks.push(
        ...(yield* reader.chunksOf(name, rowOf(pages[name], id), pace))
      )
    }
    return joined(chunks)
  })
  return {
    ...core,
    entries: yield* all('entries'),
    sensorHours: yield* all('sensorHours'),
  } satisfies Diary
})
