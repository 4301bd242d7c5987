import { instantOf } from '@fanleaf/shared/calendar/moment'
import type { RecordOf } from '@fanleaf/shared/diary/integrity'
import { joinDigests } from '@fanleaf/shared/diary/join-digests'
import type { Plan } from '@fanleaf/shared/diary/plan-change'
import { KEY_OF } from '@fanleaf/shared/diary/schema'
import {
  SERIES_NAMES,
  type SeriesEdit,
  type SeriesName,
  type Timed,
} from '@fanleaf/shared/diary/series'
import { asStored } from '@fanleaf/shared/diary/stored-form'
import { type Digest, digestOf } from '@fanleaf/shared/entry/digest'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { chunksOf } from 'effect/Array'
import * as Effect from 'effect/Effect'
import { memoize } from 'effect/Function'
import { tryPlan } from '@/services/store/attempts'
import { type Batch, refsOf } from '@/services/store/batch'
import { editChunks } from '@/services/store/edit-chunks'
import {
  MAX_CHUNK_RECORDS,
  type Row,
  seriesFolder,
} from '@/services/store/format'
import {
  type Chunk,
  photosIn,
  type SeriesReader,
} from '@/services/store/read-series'

interface Rewrite<R> {
  readonly batch: Batch
  readonly folder: string
  readonly before: Row | undefined
  readonly chunks: readonly Chunk<R>[]
  readonly replaced: readonly Chunk<R>[]
  readonly written: readonly Chunk<R>[]
}

const digestIn = memoize(({ records }: Chunk<Entry>) =>
  digestOf([...records].reverse())
)

// Remembered step by step, so that a save joins only from its own chunk on.
const onTopOf = memoize((older: Digest) =>
  memoize((newer: Digest) => joinDigests(newer, older))
)
const digestOver = (chunks: readonly Chunk<Entry>[]) =>
  chunks.map(digestIn).reduce((older, newer) => onTopOf(older)(newer))

function photoList({ batch, folder, before, ...lists }: Rewrite<Entry>) {
  const refs = before?.photos ?? []
  const photosOf = (chunks: readonly Chunk<Entry>[]) => chunks.flatMap(photosIn)
  if (photosOf(lists.replaced).join() === photosOf(lists.written).join())
    return refs
  batch.retire(folder, refs)
  return refsOf(batch.addList(folder, photosOf(lists.chunks)))
}

/** What a row keeps, so that no chunk need be read for it. */
const SUMMARIES: {
  readonly [K in SeriesName]: (
    rewrite: Rewrite<RecordOf<K>>
  ) => Pick<Row, 'photos' | 'digest'>
} = {
  entries: (rewrite) => ({
    photos: photoList(rewrite),
    digest: JSON.parse(JSON.stringify(digestOver(rewrite.chunks))),
  }),
  sensorHours: () => ({ photos: [] }),
}

const addChunks = <R extends Timed>(batch: Batch, folder: string, run: R[]) =>
  batch.addList(folder, run).map(({ ref, records }) => ({
    ref,
    from: instantOf((records[0] as R).at),
    records,
  }))

/** Turns `writeSeries`' counts into a share. It passes over each record twice. */
export function progressOf(plan: Plan, onProgress?: (share: number) => void) {
  const total = SERIES_NAMES.flatMap((name) =>
    [...plan[name].values()].map(({ put }) => put.length * 2)
  ).reduce((sum, count) => sum + count, 0)
  let done = 0
  return (records: number) => {
    done += records
    onProgress?.(Math.min(1, done / total))
  }
}

/** Adds one owner's changed values to the batch. No row is left of no records. */
export const writeSeries = Effect.fnUntraced(function* <K extends SeriesName>(
  { batch, reader }: { batch: Batch; reader: SeriesReader },
  name: K,
  owner: string,
  before: Row | undefined,
  edit: SeriesEdit<RecordOf<K>>
) {
  const put: RecordOf<K>[] = []
  for (const run of chunksOf(edit.put, MAX_CHUNK_RECORDS)) {
    yield* batch.breathe
    put.push(...(yield* tryPlan(() => asStored(name, run))))
    batch.advance(run.length)
  }
  const old = yield* reader.chunksOf(name, before)
  const edited = editChunks<RecordOf<K>>(old, { ...edit, put }, KEY_OF[name])
  if (!edited) return before

  const folder = seriesFolder(name, owner)
  const { after, replaced } = edited
  const chunks: Chunk<RecordOf<K>>[] = []
  const written: Chunk<RecordOf<K>>[] = []
  for (const part of after) {
    if (Array.isArray(part)) {
      const added = yield* tryPlan(() => addChunks(batch, folder, part))
      chunks.push(...added)
      written.push(...added)
      batch.advance(part.length)
      yield* batch.breathe
    } else chunks.push(part)
  }
  if (before) batch.retire(folder, [before.index, ...refsOf(replaced)])
  if (chunks.length === 0) {
    batch.retire(folder, before?.photos ?? [])
    return undefined
  }

  const row: Row = {
    owner,
    index: batch.add(
      folder,
      chunks.map(({ ref, from }) => ({ ref, from }))
    ),
    chunkCount: chunks.length,
    ...SUMMARIES[name]({ batch, folder, before, chunks, replaced, written }),
  }
  reader.remember(name, row, chunks)
  return row
})
