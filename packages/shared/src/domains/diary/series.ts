import { instantOf, type Moment } from '../calendar/moment'
import type { Diary } from './schema'

/** The lists that grow without bound. Each plant or import has its own. */
export const SERIES_NAMES = ['entries', 'sensorHours'] as const
export type SeriesName = (typeof SERIES_NAMES)[number]

/** The settings and the small collections. */
export type Core = Omit<Diary, SeriesName>

export interface Timed {
  readonly at: Moment
}

/** What one commit does to one owner's series, in this order. */
export interface SeriesEdit<R> {
  readonly clear: boolean
  readonly remove: readonly string[]
  readonly put: readonly R[]
}

/** How many of the ordered items lie at or before an instant. */
export function countUpTo<T>(
  items: readonly T[],
  instant: number,
  instantAt: (item: T) => number
) {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (instantAt(items[middle] as T) <= instant) low = middle + 1
    else high = middle
  }
  return low
}

export const isSimultaneous = (a: Timed, b: Timed) =>
  instantOf(a.at) === instantOf(b.at)

/**
 * Applies an edit to records that are ordered oldest first. Of two at the same
 * instant the one added later is the newer, and editing keeps its place.
 */
export function editSeries<R extends Timed>(
  records: readonly R[],
  { clear, remove, put }: SeriesEdit<R>,
  keyOf: (record: R) => string
): R[] {
  const removed = new Set(remove)
  const unplaced = new Map(put.map((record) => [keyOf(record), record]))
  const kept: R[] = []
  for (const record of clear ? [] : records) {
    const key = keyOf(record)
    if (removed.has(key)) continue
    const successor = unplaced.get(key)
    if (!successor) kept.push(record)
    else if (isSimultaneous(record, successor)) {
      kept.push(successor)
      unplaced.delete(key)
    }
  }

  const arrivals = [...unplaced.values()]
    .map((record, order) => ({ record, order, instant: instantOf(record.at) }))
    .sort((a, b) => a.instant - b.instant || a.order - b.order)
  const merged: R[] = []
  let taken = 0
  for (const { record, instant } of arrivals) {
    const place = countUpTo(kept, instant, ({ at }) => instantOf(at))
    while (taken < place) merged.push(kept[taken++] as R)
    merged.push(record)
  }
  return merged.concat(kept.slice(taken))
}
