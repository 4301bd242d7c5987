import { dayOf, type Moment } from '../calendar/moment'
import { KEY_OF, type ListName } from '../diary/schema'

/** Tells a backup from any other JSON file. */
export const FORMAT_NAME = 'fanleaf-backup'

export const LIST_NAMES = Object.keys(KEY_OF) as ListName[]

export const backupFileName = (at: Moment, extension: 'json' | 'zip') =>
  `${FORMAT_NAME}-${dayOf(at)}.${extension}`
