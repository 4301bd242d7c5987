import type { Change } from '@fanleaf/shared/diary/change'
import type { ReadError, SaveError } from '@fanleaf/shared/diary/errors'
import type { Diary, Outline } from '@fanleaf/shared/diary/schema'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { type DiaryFilter, filterEntries } from '@fanleaf/shared/entry/types'
import type { Grow } from '@fanleaf/shared/grow/schema'
import type { Plant } from '@fanleaf/shared/plant/schema'
import type { SensorHour } from '@fanleaf/shared/sensor/schema'
import * as Context from 'effect/Context'
import * as Effect from 'effect/Effect'

type Read<A> = Effect.Effect<A, ReadError>
type Write = Effect.Effect<void, SaveError>

/** What a place to keep the diary must offer. */
export interface DiaryStore {
  readonly getOutline: Read<Outline>
  /** Newest first. The same array until that plant's entries change. */
  readonly entriesOf: (plantId: string) => Read<readonly Entry[]>
  /** Oldest first. The same array until that import's hours change. */
  readonly listSensorHours: (importId: string) => Read<readonly SensorHour[]>
  /** The photo files that some entry shows. */
  readonly listPhotosInUse: Read<ReadonlySet<string>>
  readonly readAll: Read<Diary>
  /** `onProgress` hears the share of its entries and sensor hours done. */
  readonly commit: (
    change: Change,
    onProgress?: (share: number) => void
  ) => Write
  /** Puts another diary in this one's place in one commit, readable or not. */
  readonly replaceAll: (diary: Diary) => Write
  /** Leaves the store as on a fresh install. */
  readonly erase: Write
}

export const repositoryOver = ({ entriesOf, ...store }: DiaryStore) => ({
  ...store,
  getGrows: Effect.map(store.getOutline, ({ grows }) => grows),
  listEntries: (plantId: string, filter: DiaryFilter = 'all') =>
    Effect.map(entriesOf(plantId), (entries) => filterEntries(entries, filter)),
  saveGrow: (grow: Grow) => store.commit({ put: { grows: [grow] } }),
  savePlant: (plant: Plant) => store.commit({ put: { plants: [plant] } }),
  saveEntry: (entry: Entry) => store.commit({ put: { entries: [entry] } }),
  deleteGrow: (id: string) => store.commit({ remove: { grows: [id] } }),
  deletePlant: (id: string) => store.commit({ remove: { plants: [id] } }),
})

export class DiaryRepository extends Context.Service<
  DiaryRepository,
  ReturnType<typeof repositoryOver>
>()('DiaryRepository') {}
