import { PHOTO_FOLDERS } from '@fanleaf/shared/backup/format'
import * as Effect from 'effect/Effect'
import { listHeldPhotos } from '@/services/backup/held-photos'
import { DiaryRepository } from '@/services/diary/repository'
import { FileStore } from '@/services/files/file-store'
import { listLoosePhotos } from '@/services/photos/loose-photos'
import { getParkedDraft } from '@/services/photos/parked-draft'
import { KeyValue } from '@/services/store/key-value'

/**
 * Deletes the loose photos that no entry, draft or pending undo names. Whatever
 * fails stays noted for the next sweep.
 */
export const sweepPhotos = Effect.gen(function* () {
  const diary = yield* DiaryRepository
  const notes = yield* listLoosePhotos
  if (notes.length === 0) return
  // A store that was lost looks like a fresh install, and names nothing.
  if (!(yield* diary.getOutline).settings.ageConfirmedAt) return

  const parked = (yield* getParkedDraft)?.fields.photos ?? []
  const heldBefore = yield* listHeldPhotos
  const inUse = yield* diary.listPhotosInUse
  const held = new Set([
    ...parked.map(({ name }) => name),
    ...heldBefore,
    ...(yield* listHeldPhotos),
  ])

  const unnamed = notes
    .flatMap(({ names }) => names)
    .filter((name) => !held.has(name) && !inUse.has(name))
  const files = yield* FileStore
  for (const folder of PHOTO_FOLDERS) yield* files.remove(folder, unnamed)

  const storage = yield* KeyValue
  for (const { key, names } of notes) {
    const open = names.filter((name) => held.has(name))
    if (open.length === 0) yield* storage.remove([key])
    else if (open.length < names.length)
      yield* storage.set(key, JSON.stringify(open))
  }
}).pipe(Effect.ignore)
