import type { Diary } from '../diary/schema'
import { DEFAULT_SETTINGS, type Settings } from '../settings/schema'
import type { Backup } from './format'
import { newerRecords, settingsAfterMerge, settingsAfterReplace } from './merge'
import { byKey, type Lists, type Stamped, selectRecords } from './records'

/** What a restore would do, as records, so that a screen can name them. */
export interface RestorePlan {
  /** Includes what was deleted since the backup. */
  readonly added: Lists
  /** As the backup has them. */
  readonly changed: Lists
  readonly removed: Lists
  /** Whether the theme, the language or a unit changes. */
  readonly changesSettings: boolean
}

/** The records of `lists` that pass a test against their twin in `others`. */
const compare = (
  lists: Lists,
  others: Lists,
  test: (record: Stamped, twin: Stamped | undefined) => boolean
) =>
  selectRecords(lists, (name) => {
    const twins = lists[name].length ? byKey(others, name) : undefined
    return (record, key) => test(record, twins?.get(key))
  })

const onlyIn = (lists: Lists, others: Lists) =>
  compare(lists, others, (_, twin) => !twin)

const PREFERENCES = (
  Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[]
).filter((field) => field !== 'updatedAt')

const planOf = (
  present: Diary,
  incoming: Lists,
  removed: Lists,
  settings: Settings
): RestorePlan => ({
  added: onlyIn(incoming, present),
  changed: compare(
    incoming,
    present,
    (record, twin) => !!twin && twin.updatedAt !== record.updatedAt
  ),
  removed,
  changesSettings: PREFERENCES.some(
    (field) => settings[field] !== present.settings[field]
  ),
})

export const planMerge = (present: Diary, backup: Backup) =>
  planOf(
    present,
    newerRecords(present, backup.diary),
    selectRecords(present, () => () => false),
    settingsAfterMerge(present, backup)
  )

export const planReplace = (present: Diary, backup: Backup) =>
  planOf(
    present,
    backup.diary,
    onlyIn(present, backup.diary),
    settingsAfterReplace(present.settings, backup)
  )
