import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { Directory, File, Paths } from 'expo-file-system'
import { FileStore, FOLDERS, type Folder } from '@/services/files/file-store'
import {
  discard,
  fill,
  scratchFolder,
  tryToDiscard,
  withScratchFile,
} from '@/services/files/native-files'
import { saving, tryRead } from '@/services/store/attempts'

const directoryOf = (folder: Folder) => new Directory(Paths.document, folder)

const fileAt = (folder: Folder, name: string) =>
  new File(Paths.document, folder, name)

const store = FileStore.of({
  write: (folder, name, pieces) =>
    withScratchFile(name, (file) =>
      Effect.andThen(
        fill(file, pieces),
        Effect.uninterruptible(
          Effect.tryPromise(() => {
            directoryOf(folder).create({ idempotent: true })
            return file.move(fileAt(folder, name), { overwrite: true })
          })
        )
      )
    ).pipe(saving),

  read: (folder, name) =>
    tryRead(async () => {
      const file = fileAt(folder, name)
      return file.exists ? file.bytes() : undefined
    }),

  uriOf: (folder, name) =>
    tryRead(async () => {
      const file = fileAt(folder, name)
      return file.exists ? file.uri : undefined
    }),

  list: (folder) =>
    tryRead(async () => {
      const directory = directoryOf(folder)
      return (directory.exists ? directory.list() : [])
        .filter((item) => item instanceof File)
        .map(({ name, size, lastModified }) => ({
          name,
          size,
          modifiedAt: lastModified ?? Date.now(),
        }))
    }),

  remove: (folder, names) =>
    Effect.try(() => {
      for (const name of names) discard(fileAt(folder, name))
    }).pipe(saving),

  erase: Effect.gen(function* () {
    const cached = yield* Effect.try(() => {
      for (const folder of FOLDERS) discard(directoryOf(folder))
      discard(scratchFolder())
      return Paths.cache.list()
    })
    // The system keeps files of its own there, and may refuse to part with them.
    yield* Effect.forEach(cached, tryToDiscard)
  }).pipe(saving),
})

/** Starts by removing what a killed app was writing or sharing. */
export const DeviceFileStore = Layer.effect(
  FileStore,
  Effect.suspend(() => Effect.as(tryToDiscard(scratchFolder()), store))
)
