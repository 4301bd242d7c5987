import type { Plan, SeriesEdits } from '@fanleaf/shared/diary/plan-change'
import { COLLECTION_NAMES } from '@fanleaf/shared/diary/schema'
import type { Core, SeriesName } from '@fanleaf/shared/diary/series'
import { chunksOf } from 'effect/Array'
import * as Effect from 'effect/Effect'
import { tryPlan } from '@/services/store/attempts'
import { type Batch, refsOf } from '@/services/store/batch'
import {
  CORE_FOLDER,
  MAX_PAGE_ROWS,
  type Row,
  type Top,
} from '@/services/store/format'
import type { SeriesReader } from '@/services/store/read-series'
import { type Page, rowsByOwner, type State } from '@/services/store/state'
import { writeSeries } from '@/services/store/write-series'

interface Writer {
  readonly batch: Batch
  readonly reader: SeriesReader
}

const writePages = Effect.fnUntraced(function* <K extends SeriesName>(
  writer: Writer,
  name: K,
  pages: readonly Page[],
  edits: SeriesEdits<K>
) {
  const touched = new Map<number, Map<string, Row>>()
  for (const [owner, edit] of edits) {
    const home = pages.findLastIndex((one) => rowsByOwner(one).has(owner))
    const position = home < 0 ? Math.max(0, pages.length - 1) : home
    const page = pages[position]
    const before = page && rowsByOwner(page).get(owner)
    // A cleared series is never read, so a damaged one can be deleted.
    const base = edit.clear ? undefined : before
    const after = yield* writeSeries(writer, name, owner, base, edit)
    if (after === before) continue
    const rows = touched.get(position) ?? new Map(page && rowsByOwner(page))
    if (after) rows.set(owner, after)
    else rows.delete(owner)
    touched.set(position, rows)
  }
  if (touched.size === 0) return pages

  const { batch } = writer
  const next = [...pages]
  for (const [position, byOwner] of [...touched].sort(([a], [b]) => b - a)) {
    const written = chunksOf(byOwner.values(), MAX_PAGE_ROWS).map((rows) => ({
      ref: batch.add(CORE_FOLDER, rows),
      rows,
    }))
    batch.retire(CORE_FOLDER, refsOf(next.splice(position, 1, ...written)))
  }
  return next
})

const writeCollections = (batch: Batch, before: State, core: Core) =>
  Object.fromEntries(
    COLLECTION_NAMES.map((name) => {
      const refs = before.refs?.[name]
      if (refs && core[name] === before.core[name]) return [name, refs]
      batch.retire(CORE_FOLDER, refs ?? [])
      return [name, refsOf(batch.addList<unknown>(CORE_FOLDER, core[name]))]
    })
  ) as Top['collections']

/** Stores all that a plan changes, short of the root that would commit it. */
export const writeState = Effect.fnUntraced(function* (
  writer: Writer,
  before: State,
  { core, entries, sensorHours }: Plan
) {
  const { batch } = writer
  const old = before.pages
  const pages = {
    entries: yield* writePages(writer, 'entries', old.entries, entries),
    sensorHours: yield* writePages(
      writer,
      'sensorHours',
      old.sensorHours,
      sensorHours
    ),
  }
  const collections = yield* tryPlan(() =>
    writeCollections(batch, before, core)
  )
  const top = batch.add(CORE_FOLDER, {
    settings: core.settings,
    collections,
    pages: {
      entries: refsOf(pages.entries),
      sensorHours: refsOf(pages.sensorHours),
    },
  } satisfies Top)
  if (before.refs) batch.retire(CORE_FOLDER, [before.refs.top])
  yield* batch.flush
  return { core, pages, refs: { top, ...collections } } satisfies State
})
