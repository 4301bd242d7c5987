import { instantOf } from '../calendar/moment'
import type { Collections, Diary } from '../diary/schema'
import { LIST_NAMES } from './format'
import { onDevice, withBackupDates } from './merge'
import {
  byKey,
  keyOf,
  type Lists,
  STAMPED_LISTS,
  type Stamped,
  type StampedList,
  selectRecords,
} from './records'

export const UNDO_DAYS = 7

/** A clock that corrects itself by less wasn't set back. */
const DRIFT_MS = 60_000

export type RemovedKeys = Partial<Record<StampedList, readonly string[]>>

export const isEditedBetween =
  (after: number, until: number) =>
  ({ updatedAt }: Stamped) => {
    const instant = instantOf(updatedAt)
    return instant > after && instant <= until
  }

/**
 * A replaced diary without the records that were removed since, and with the
 * edited ones as they are now, which is how an undo would leave them.
 */
export function withLaterChanges(
  before: Diary,
  removed: RemovedKeys,
  edited: Lists,
  present: Collections
): Diary {
  const rest = selectRecords(before, (name) => {
    const gone = new Set(removed[name])
    return (_, key) => !gone.has(key)
  })
  const lists = STAMPED_LISTS.map((name) => {
    const newer = byKey(edited, name)
    return [name, rest[name].map((one) => newer.get(keyOf(name, one)) ?? one)]
  })
  const diary: Diary = { ...before, ...rest, ...Object.fromEntries(lists) }
  // An edit may have moved a record to a grow that is new.
  const lacking = growIdsOf(diary)
  for (const { id } of diary.grows) lacking.delete(id)
  const grows = present.grows.filter(({ id }) => lacking.has(id))
  return { ...diary, grows: [...diary.grows, ...grows] }
}

const growIdsOf = ({ plants, todos, sensorImports }: Collections) =>
  new Set([...plants, ...todos, ...sensorImports].map(({ growId }) => growId))

/**
 * The diary from before a replace, plus what the grower wrote since, so that
 * undoing loses nothing that no backup has.
 */
export function diaryAfterUndo(
  before: Diary,
  present: Diary,
  { replacedAt, expiresAt }: { replacedAt: number; expiresAt: number },
  now: number
): Diary {
  const isRecent = isEditedBetween(replacedAt, now)
  // Where no stamp can tell what is new, all that the old diary lacks stays.
  const isClockSetBack =
    now < replacedAt - DRIFT_MS ||
    STAMPED_LISTS.some((name) =>
      present[name].some(isEditedBetween(now, expiresAt))
    )
  const recent = selectRecords(present, () => isRecent)

  const oldPlants = byKey(before, 'plants')
  const plantIds = new Set(recent.entries.map(({ plantId }) => plantId))
  const plants = present.plants.filter(
    (plant) =>
      isRecent(plant) || (plantIds.has(plant.id) && !oldPlants.has(plant.id))
  )
  const parents: Partial<Record<StampedList, Set<string>>> = {
    plants: plantIds,
    grows: growIdsOf({ ...recent, plants }),
    ownStrains: new Set(plants.flatMap(({ strainId }) => strainId ?? [])),
  }

  const kept = selectRecords(present, (name) => {
    const old = byKey(before, name)
    return (record, key) =>
      isRecent(record) ||
      ((isClockSetBack || !!parents[name]?.has(key)) && !old.has(key))
  })
  const restored = selectRecords(before, (name) => {
    const newer = byKey(kept, name)
    return (_, key) => !newer.has(key)
  })
  return {
    ...restored,
    ...Object.fromEntries(
      LIST_NAMES.map((name) => [name, [...restored[name], ...kept[name]]])
    ),
    settings: isRecent(present.settings)
      ? withBackupDates(present.settings, before.settings)
      : onDevice(before.settings, present.settings),
  }
}
