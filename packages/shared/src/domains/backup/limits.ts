import { refusal } from './errors'
import { PHOTO_FOLDERS, type PhotoFile } from './format'

const MB = 2 ** 20

/** They hold for writing and reading alike: what is written can be restored. */
const BACKUP_LIMITS = {
  photos: 100_000,
  photoBytes: 64 * MB,
  allPhotosBytes: 100 * 1024 * MB,
  documentBytes: 256 * MB,
}

export const MAX_PHOTO_FILES = BACKUP_LIMITS.photos * PHOTO_FOLDERS.length

export const totalSizeOf = (files: readonly PhotoFile[]) =>
  files.reduce((sum, { size }) => sum + size, 0)

export function checkDocumentLimit(size: number) {
  if (size > BACKUP_LIMITS.documentBytes) throw refusal('tooLarge')
}

export function checkPhotoLimits(files: readonly PhotoFile[]) {
  if (files.length > MAX_PHOTO_FILES) throw refusal('tooManyFiles')
  const oversize = files.find(({ size }) => size > BACKUP_LIMITS.photoBytes)
  if (oversize || totalSizeOf(files) > BACKUP_LIMITS.allPhotosBytes) {
    throw refusal('tooLarge', oversize?.name)
  }
}
