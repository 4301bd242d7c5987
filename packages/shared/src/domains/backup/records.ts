import { instantOf, type Moment } from '../calendar/moment'
import { type Diary, KEY_OF, type ListName } from '../diary/schema'
import { LIST_NAMES } from './format'

export type Lists = Pick<Diary, ListName>

/** Sensor hours carry no stamp: they go wherever their import goes. */
export type StampedList = Exclude<ListName, 'sensorHours'>

export interface Stamped {
  readonly updatedAt: Moment
}

export const isEditedAfter = (instant: number) => (record: Stamped) =>
  instantOf(record.updatedAt) > instant

export const STAMPED_LISTS = LIST_NAMES.filter((name) => name !== 'sensorHours')

export const keyOf = (name: StampedList, record: Stamped) =>
  (KEY_OF[name] as (record: Stamped) => string)(record)

export const byKey = (lists: Lists, name: StampedList) =>
  new Map<string, Stamped>(
    lists[name].map((record) => [keyOf(name, record), record])
  )

const perList = <A>(make: (name: StampedList) => A) =>
  Object.fromEntries(STAMPED_LISTS.map((name) => [name, make(name)])) as Record<
    StampedList,
    A
  >

/** The records that pass their list's test, with their sensor hours. */
export function selectRecords(
  lists: Lists,
  testFor: (name: StampedList) => (record: Stamped, key: string) => boolean
): Lists {
  const selected = perList<readonly Stamped[]>((name) => {
    const test = testFor(name)
    return lists[name].filter((record) => test(record, keyOf(name, record)))
  }) as Pick<Diary, StampedList>
  const imports = new Set(selected.sensorImports.map(({ id }) => id))
  return {
    ...selected,
    sensorHours: lists.sensorHours.filter((hour) => imports.has(hour.importId)),
  }
}
