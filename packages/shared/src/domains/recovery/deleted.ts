import * as Schema from 'effect/Schema'
import type { Collections, Diary } from '../diary/schema'
import { withoutOrphans } from './orphans'

const Ids = Schema.Array(Schema.String)

/** What the grower deleted, and a copy may still hold. */
export const Deleted = Schema.Struct({ grows: Ids, plants: Ids })
export type Deleted = typeof Deleted.Type

/**
 * An earlier diary without what was deleted since. A plant that has moved out
 * of a deleted grow stays, as and where it is at `present`.
 */
export function withoutDeleted(
  diary: Diary,
  deleted: Deleted,
  present: Collections
): Diary {
  const grows = diary.grows.filter(({ id }) => !deleted.grows.includes(id))
  const plants = diary.plants.flatMap((plant) => {
    if (deleted.plants.includes(plant.id)) return []
    if (!deleted.grows.includes(plant.growId)) return plant
    const moved = present.plants.find(({ id }) => id === plant.id)
    const home = present.grows.find(({ id }) => id === moved?.growId)
    if (home && !grows.some(({ id }) => id === home.id)) grows.push(home)
    return moved ?? []
  })
  return withoutOrphans({ ...diary, grows, plants })
}
