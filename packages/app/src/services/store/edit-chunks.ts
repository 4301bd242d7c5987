import { instantOf } from '@fanleaf/shared/calendar/moment'
import {
  countUpTo,
  editSeries,
  isSimultaneous,
  type SeriesEdit,
  type Timed,
} from '@fanleaf/shared/diary/series'
import { chunksOf } from 'effect/Array'
import { MAX_CHUNK_RECORDS } from '@/services/store/format'
import type { Chunk } from '@/services/store/read-series'

type KeyOf<R> = (record: R) => string

const keysByChunk = new WeakMap<object, ReadonlySet<string>>()

function keysIn<R>(chunk: Chunk<R>, keyOf: KeyOf<R>) {
  let keys = keysByChunk.get(chunk)
  if (!keys) {
    keys = new Set(chunk.records.map(keyOf))
    keysByChunk.set(chunk, keys)
  }
  return keys
}

/** Splits an edit by the position of the chunk that each part concerns. */
function route<R extends Timed>(
  chunks: readonly Chunk<R>[],
  edit: SeriesEdit<R>,
  keyOf: KeyOf<R>
) {
  const parts = new Map<number, { clear: false; remove: string[]; put: R[] }>()
  const partAt = (position: number) => {
    const part = parts.get(position) ?? { clear: false, remove: [], put: [] }
    parts.set(position, part)
    return part
  }
  const keySets = chunks.map((chunk) => keysIn(chunk, keyOf))
  const homeOf = (key: string) => keySets.findIndex((keys) => keys.has(key))

  const removed = new Set(edit.remove)
  for (const key of removed) {
    const home = homeOf(key)
    if (home >= 0) partAt(home).remove.push(key)
  }
  const byKey = new Map(edit.put.map((record) => [keyOf(record), record]))
  for (const [key, record] of byKey) {
    const home = removed.has(key) ? -1 : homeOf(key)
    const old = chunks[home]?.records.find((one) => keyOf(one) === key)
    if (old && isSimultaneous(old, record)) {
      partAt(home).put.push(record)
      continue
    }
    if (old) partAt(home).remove.push(key)
    const begun = countUpTo(chunks, instantOf(record.at), ({ from }) => from)
    partAt(Math.max(0, begun - 1)).put.push(record)
  }
  return parts
}

/**
 * The last chunk fills up and starts a new one. An earlier one splits evenly,
 * or each back-dated entry would spill into a chunk of its own.
 */
function split<R>(records: readonly R[], isLast: boolean) {
  const count = Math.max(1, Math.ceil(records.length / MAX_CHUNK_RECORDS))
  const size = isLast ? MAX_CHUNK_RECORDS : Math.ceil(records.length / count)
  return chunksOf(records, size)
}

/** A series after an edit: the chunks that stay, and runs of records to write. */
export function editChunks<R extends Timed>(
  chunks: readonly Chunk<R>[],
  edit: SeriesEdit<R>,
  keyOf: KeyOf<R>
) {
  // Routing a whole import would hold up the screen, and has only one answer.
  const isNew = chunks.length === 0 && edit.put.length > 0
  const parts = isNew ? new Map([[0, edit]]) : route(chunks, edit, keyOf)
  const after: (Chunk<R> | [R, ...R[]])[] = [...chunks]
  const replaced: Chunk<R>[] = []
  for (const [position, part] of [...parts].sort(([a], [b]) => b - a)) {
    const chunk = chunks[position]
    if (chunk) replaced.unshift(chunk)
    const records = editSeries(chunk?.records ?? [], part, keyOf)
    after.splice(position, 1, ...split(records, position >= chunks.length - 1))
  }
  return parts.size === 0 ? undefined : { after, replaced }
}
