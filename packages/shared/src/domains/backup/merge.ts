import { instantOf } from '../calendar/moment'
import type { Change } from '../diary/change'
import type { Diary } from '../diary/schema'
import type { Settings } from '../settings/schema'
import type { Backup } from './format'
import {
  byKey,
  type Lists,
  STAMPED_LISTS,
  type Stamped,
  selectRecords,
} from './records'

const isLater = (a: Stamped, b: Stamped) =>
  a.updatedAt !== b.updatedAt && instantOf(a.updatedAt) > instantOf(b.updatedAt)

/** Targets don't count: a fresh install has them too. */
export const isBlank = (lists: Lists) =>
  STAMPED_LISTS.every((name) => name === 'targets' || lists[name].length === 0)

/** `settings`, with those fields as `source` has or lacks them. */
function taking(
  settings: Settings,
  fields: readonly (keyof Settings)[],
  source: Settings
) {
  const result: Record<string, unknown> = { ...settings }
  for (const field of fields) {
    if (source[field] === undefined) delete result[field]
    else result[field] = source[field]
  }
  return result as Settings
}

/** The age confirmation and the lock never come from a file. */
export const onDevice = (settings: Settings, device: Settings) =>
  taking(settings, ['ageConfirmedAt', 'appLock'], device)

/** These say what one diary's backups hold, and stay with that diary. */
export const withBackupDates = (settings: Settings, source: Settings) =>
  taking(settings, ['lastFullBackupAt', 'backupReminderDismissedAt'], source)

/** A diary that came whole out of a full backup is backed up as of then. */
export const settingsAfterReplace = (
  device: Settings,
  { kind, exportedAt, diary: { settings } }: Backup
) =>
  onDevice(
    kind === 'full' ? { ...settings, lastFullBackupAt: exportedAt } : settings,
    device
  )

export function settingsAfterMerge(present: Diary, backup: Backup) {
  const theirs = settingsAfterReplace(present.settings, backup)
  // The age gate stamps a fresh install's settings, which nobody chose.
  if (isBlank(present)) return theirs
  return isLater(theirs, present.settings)
    ? withBackupDates(theirs, present.settings)
    : present.settings
}

/** What a merge takes: records that are missing here, or were edited later. */
export const newerRecords = (present: Lists, backup: Lists) =>
  selectRecords(backup, (name) => {
    const ours = byKey(present, name)
    return (record, key) => {
      const rival = ours.get(key)
      return !rival || isLater(record, rival)
    }
  })

/** The commit that puts `newer` in place of what the diary has. */
export function mergeChange(
  present: Lists,
  newer: Lists,
  settings: Settings
): Change {
  const entries = byKey(newer, 'entries')
  const imports = byKey(newer, 'sensorImports')
  return {
    settings,
    put: newer,
    // The newer entry may lie elsewhere, the newer import have fewer hours.
    remove: {
      entries: present.entries.filter(({ id }) => entries.has(id)),
      sensorImports: present.sensorImports
        .map(({ id }) => id)
        .filter((id) => imports.has(id)),
    },
  }
}
