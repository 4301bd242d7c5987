import { instantOf } from '../calendar/moment'
import type { Diary } from '../diary/schema'
import { LIST_NAMES } from './format'
import { onDevice, withBackupDates } from './merge'
import { byKey, type Stamped, type StampedList, selectRecords } from './records'

export const UNDO_DAYS = 7

/**
 * The diary from before a replace, plus what the grower wrote between then
 * and now, so that undoing loses nothing that no backup has.
 */
export function diaryAfterUndo(
  before: Diary,
  present: Diary,
  replacedAt: number,
  now: number
): Diary {
  const isRecent = ({ updatedAt }: Stamped) => {
    const instant = instantOf(updatedAt)
    return instant > replacedAt && instant <= now
  }
  const recent = selectRecords(present, () => isRecent)

  const oldPlants = byKey(before, 'plants')
  const plantIds = new Set(recent.entries.map(({ plantId }) => plantId))
  const plants = present.plants.filter(
    (plant) =>
      isRecent(plant) || (plantIds.has(plant.id) && !oldPlants.has(plant.id))
  )
  const inGrows = [...plants, ...recent.todos, ...recent.sensorImports]
  const parents: Partial<Record<StampedList, Set<string>>> = {
    plants: plantIds,
    grows: new Set(inGrows.map(({ growId }) => growId)),
    ownStrains: new Set(plants.flatMap(({ strainId }) => strainId ?? [])),
  }

  const kept = selectRecords(present, (name) => {
    const old = byKey(before, name)
    return (record, key) =>
      isRecent(record) || (!!parents[name]?.has(key) && !old.has(key))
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
