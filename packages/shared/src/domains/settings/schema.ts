import * as Schema from 'effect/Schema'
import { BEFORE_ANY_EDIT, Moment } from '../calendar/moment'
import { STORED_UNITS, Units } from '../units/schema'

export const Settings = Schema.Struct({
  ageConfirmedAt: Schema.optionalKey(Moment),
  theme: Schema.Literals(['system', 'light', 'dark']),
  language: Schema.Literals(['system', 'en', 'de']),
  ...Units.fields,
  appLock: Schema.Boolean,
  lastFullBackupAt: Schema.optionalKey(Moment),
  backupReminderDismissedAt: Schema.optionalKey(Moment),
  updatedAt: Moment,
})
export type Settings = typeof Settings.Type

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  ...STORED_UNITS,
  appLock: false,
  updatedAt: BEFORE_ANY_EDIT,
}
