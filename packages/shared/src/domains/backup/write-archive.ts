import { type Moment, wallClockOf } from '../calendar/moment'
import type { Diary } from '../diary/schema'
import { sizeOf } from './bytes'
import { DOCUMENT_NAME, type PhotoFile } from './format'
import { checkDocumentLimit, checkPhotoLimits } from './limits'
import { writeDocument } from './write-document'
import { writeZip } from './write-zip'

/**
 * The pieces of a full backup. Past a limit it rejects before giving any.
 * A file that `read` doesn't find is left out.
 */
export async function writeArchive(
  diary: Diary,
  exportedAt: Moment,
  photos: readonly PhotoFile[],
  read: (photo: PhotoFile) => Promise<Uint8Array | undefined>
) {
  checkPhotoLimits(photos)
  const document: Uint8Array[] = []
  for await (const piece of writeDocument(diary, exportedAt)) {
    document.push(piece)
  }
  checkDocumentLimit(sizeOf(document))

  async function* files() {
    yield { path: DOCUMENT_NAME, pieces: document }
    for (const photo of photos) {
      const bytes = await read(photo)
      const path = `${photo.folder}/${photo.name}`
      if (bytes) yield { path, pieces: [bytes] }
    }
  }
  return writeZip(files(), wallClockOf(exportedAt))
}
