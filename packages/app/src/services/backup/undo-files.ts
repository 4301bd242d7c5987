import { photoNamesOf } from '@fanleaf/shared/backup/format'
import { UNDO_DAYS } from '@fanleaf/shared/backup/undo'
import { writeDocument } from '@fanleaf/shared/backup/write-document'
import { momentAt } from '@fanleaf/shared/calendar/moment'
import { ReadError } from '@fanleaf/shared/diary/errors'
import type { Diary } from '@fanleaf/shared/diary/schema'
import { addDays } from 'date-fns/addDays'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import { FileStore } from '@/services/files/file-store'

// Each replace leaves two files named after its instant: the diary as a JSON
// backup, and the names of its photos, which stay where they are.
const diaryFile = (replacedAt: number) => `${replacedAt}.diary.json`
const photosFile = (replacedAt: number) => `${replacedAt}.photos.json`

const PhotoNames = Schema.fromJsonString(Schema.Array(Schema.String))

/** Newest first. One that is expired or half written isn't pending. */
export const listUndos = Effect.gen(function* () {
  const store = yield* FileStore
  const names = (yield* store.list('undo')).map(({ name }) => name)
  return [...new Set(names.map((name) => Number.parseInt(name, 10)))]
    .filter(Number.isFinite)
    .sort((a, b) => b - a)
    .map((replacedAt) => {
      const expiresAt = addDays(replacedAt, UNDO_DAYS).getTime()
      const isWhole = names.includes(diaryFile(replacedAt))
      const isPending = isWhole && Date.now() < expiresAt
      return { replacedAt, expiresAt, isPending }
    })
})

export const listPendingUndos = Effect.map(listUndos, (undos) =>
  undos.filter(({ isPending }) => isPending)
)

export const removeUndo = (replacedAt: number) =>
  FileStore.use((store) =>
    store.remove('undo', [diaryFile(replacedAt), photosFile(replacedAt)])
  )

/** Keeps `diary` for an undo, unless `replace` then fails. */
export const withUndo = Effect.fnUntraced(function* <E>(
  diary: Diary,
  replace: Effect.Effect<void, E>
) {
  const store = yield* FileStore
  const [newest] = yield* listUndos
  const at = Math.max(Date.now(), (newest?.replacedAt ?? 0) + 1)
  const photos = JSON.stringify(photoNamesOf(diary.entries))
  const document = writeDocument(diary, momentAt(new Date(at)))
  yield* store
    .write('undo', photosFile(at), [new TextEncoder().encode(photos)])
    .pipe(
      Effect.andThen(store.write('undo', diaryFile(at), document)),
      Effect.andThen(replace),
      Effect.onError(() => Effect.ignore(removeUndo(at)))
    )
})

const readFile = <A>(name: string, decode: (bytes: Uint8Array) => Promise<A>) =>
  Effect.flatMap(
    FileStore.use((store) => store.read('undo', name)),
    (bytes = new Uint8Array()) =>
      Effect.tryPromise({
        try: () => decode(bytes),
        catch: (cause) => new ReadError({ reason: 'damaged', cause }),
      })
  )

export const readUndoPhotos = (replacedAt: number) =>
  readFile(photosFile(replacedAt), async (bytes) =>
    Schema.decodeSync(PhotoNames)(new TextDecoder().decode(bytes))
  )

export const readUndoDiary = (replacedAt: number) =>
  readFile(diaryFile(replacedAt), async (bytes) => {
    const reader = await import('@fanleaf/shared/backup/read-document')
    return (await reader.readDocument(bytes)).diary
  })
