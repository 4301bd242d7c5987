import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { PhotoName } from '@fanleaf/shared/common/fields'
import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import { listUndoPhotos } from '@/services/backup/undo-files'
import { DiaryRepository } from '@/services/diary/repository'
import { FileStore } from '@/services/files/file-store'
import { readJsonFile, writeJsonFile } from '@/services/files/json-files'

/** Names the photos whose entries were lost. No sweep takes them. */
const LIST = 'found-photos.json'

export const readFoundNames = Effect.map(
  readJsonFile('snapshots', LIST),
  (json) => new Set(Schema.is(Schema.Array(PhotoName))(json) ? json : [])
)

const writeFoundNames = (names: readonly string[]) =>
  names.length > 0
    ? writeJsonFile('snapshots', LIST, names)
    : FileStore.use((store) => store.remove('snapshots', [LIST]))

/** Keeps the photos that a recovered diary doesn't show. Run it before the commit. */
export const keepPhotosBesides = Effect.fnUntraced(function* (
  entries: readonly Entry[]
) {
  const claimed = new Set([
    ...photoNamesOf(entries),
    ...(yield* Effect.orElseSucceed(listUndoPhotos, () => [])),
  ])
  const photos = yield* (yield* FileStore).list('photos')
  yield* writeFoundNames(
    photos
      .map(({ name }) => name)
      .filter((name) => !claimed.has(name) && Schema.is(PhotoName)(name))
  )
})

/** The kept photos that still wait for the grower, oldest first. */
export const listFoundPhotos = Effect.gen(function* () {
  const found = yield* readFoundNames
  if (found.size === 0) return []
  const inUse = yield* (yield* DiaryRepository).listPhotosInUse
  return (yield* (yield* FileStore).list('photos'))
    .filter(({ name }) => found.has(name) && !inUse.has(name))
    .sort((a, b) => a.modifiedAt - b.modifiedAt)
})

/** Stops keeping the photos that are gone, or that an entry shows by now. */
export const tidyFoundPhotos = Effect.gen(function* () {
  const rest = (yield* listFoundPhotos).map(({ name }) => name)
  if (rest.length < (yield* readFoundNames).size) yield* writeFoundNames(rest)
})
