import type { Entry } from '../entry/schema'
import type { Settings } from '../settings/schema'
import type { CollectionName, Diary, ListName } from './schema'
import type { SeriesName } from './series'

/** One commit: all of it is stored, or none. Removals apply before puts. */
export interface Change {
  /** Fields to overwrite. One set to undefined is removed. */
  readonly settings?: Partial<Settings>
  /** Records to add, or to put in place of those with the same key. */
  readonly put?: Partial<Pick<Diary, ListName>>
  /**
   * Keys to remove. A grow takes its plants, to-dos and sensor imports along,
   * a plant its entries, and an import its hours.
   */
  readonly remove?: Partial<Record<CollectionName, readonly string[]>> & {
    readonly entries?: readonly Pick<Entry, 'id' | 'plantId' | 'at'>[]
  }
  /** Plants and imports that stay, and lose their series unread. */
  readonly clear?: Partial<Record<SeriesName, readonly string[]>>
}
