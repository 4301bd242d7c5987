import type { Moment } from '@fanleaf/shared/calendar/moment'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { Ids } from '@/services/ids/ids'

/** The id and times of a record that is saved now, new or not. */
export const stamp = Effect.fnUntraced(function* (record: {
  id?: string
  createdAt?: Moment
}) {
  const ids = yield* Ids
  const updatedAt = yield* now
  return {
    id: record.id ?? ids.next(),
    createdAt: record.createdAt ?? updatedAt,
    updatedAt,
  }
})
