import { dayOf, type Moment } from '../calendar/moment'
import { type Diary, KEY_OF, type ListName } from '../diary/schema'
import type { Entry } from '../entry/schema'

/** Tells a backup from any other JSON file. */
export const FORMAT_NAME = 'fanleaf-backup'

/** The JSON document's name in a full backup. */
export const DOCUMENT_NAME = 'diary.json'

/** Records handled between two chances to pause. */
export const BATCH = 250

/** A photo has the same name in both. */
export const PHOTO_FOLDERS = ['photos', 'thumbnails'] as const
export type PhotoFolder = (typeof PHOTO_FOLDERS)[number]

export interface PhotoFile {
  readonly folder: PhotoFolder
  readonly name: string
  readonly size: number
}

export const LIST_NAMES = Object.keys(KEY_OF) as ListName[]

export interface ArchivedFile extends PhotoFile {
  /** Rejects with a BackupError unless size and checksum are right. */
  readonly read: () => Promise<Uint8Array[]>
  readonly matches: (bytes: Uint8Array) => boolean
}

export interface Backup {
  readonly kind: 'full' | 'json'
  readonly exportedAt: Moment
  readonly diary: Diary
  /** The files that the diary's entries show, as far as the backup has them. */
  readonly files: readonly ArchivedFile[]
}

export const backupFileName = (at: Moment, extension: 'json' | 'zip') =>
  `${FORMAT_NAME}-${dayOf(at)}.${extension}`

export function photoNamesOf(entries: readonly Entry[]) {
  const names = new Set<string>()
  for (const { photoUri } of entries) if (photoUri) names.add(photoUri)
  return [...names]
}
