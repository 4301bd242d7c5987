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
import { writeJsonFile } from '@/services/files/json-files'
import { tryRead } from '@/services/store/attempts'

// Each replace leaves two files named after its instant: the diary as a JSON
// backup, and the names of its photos, which stay where they are.
const diaryFile = (replacedAt: number) => `${replacedAt}.diary.json`
const photosFile = (replacedAt: number) => `${replacedAt}.photos.json`

const PhotoNames = Schema.fromJsonString(Schema.Array(Schema.String))

/** Newest first. One that is expired or half written isn't pending. */
export const listUndos = Effect.gen(function* () {
  const store = yield* FileStore
  const files = yield* store.list('undo')
  return [...new Set(files.map(({ name }) => Number.parseInt(name, 10)))]
    .filter(Number.isFinite)
    .sort((a, b) => b - a)
    .map((replacedAt) => {
      const expiresAt = addDays(replacedAt, UNDO_DAYS).getTime()
      const diary = files.find(({ name }) => name === diaryFile(replacedAt))
      const isPending = !!diary && Date.now() < expiresAt
      const writtenAt = diary?.modifiedAt ?? replacedAt
      return { replacedAt, expiresAt, writtenAt, isPending }
    })
})

export const listPendingUndos = Effect.map(listUndos, (undos) =>
  undos.filter(({ isPending }) => isPending)
)

export const removeUndo = (replacedAt: number) =>
  FileStore.use((store) =>
    store.remove('undo', [diaryFile(replacedAt), photosFile(replacedAt)])
  )

export const writeUndo = Effect.fnUntraced(function* (
  at: number,
  diary: Diary
) {
  const store = yield* FileStore
  const document = writeDocument(diary, momentAt(new Date(at)))
  yield* writeJsonFile('undo', photosFile(at), photoNamesOf(diary.entries))
  yield* store.write('undo', diaryFile(at), document)
})

/** Keeps `diary` for an undo, unless `replace` then fails. */
export const withUndo = Effect.fnUntraced(function* <E>(
  diary: Diary,
  replace: Effect.Effect<void, E>
) {
  const [newest] = yield* listUndos
  const at = Math.max(Date.now(), (newest?.replacedAt ?? 0) + 1)
  yield* writeUndo(at, diary).pipe(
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

const readUndoPhotos = (replacedAt: number) =>
  readFile(photosFile(replacedAt), async (bytes) =>
    Schema.decodeSync(PhotoNames)(new TextDecoder().decode(bytes))
  )

/** The photos of every pending undo. */
export const listUndoPhotos = listPendingUndos.pipe(
  Effect.flatMap((undos) =>
    Effect.forEach(undos, ({ replacedAt }) => readUndoPhotos(replacedAt))
  ),
  Effect.map((lists) => lists.flat())
)

export const readUndoDiary = Effect.fnUntraced(function* (replacedAt: number) {
  // Apart, since a reader that won't load doesn't make the file damaged.
  const { readDocument } = yield* tryRead(
    () => import('@fanleaf/shared/backup/read-document')
  )
  return (yield* readFile(diaryFile(replacedAt), readDocument)).diary
})
