import { jsonOf } from '@fanleaf/shared/recovery/readable-records'
import * as Effect from 'effect/Effect'
import { FileStore, type Folder } from '@/services/files/file-store'

/** Undefined where the file is missing or holds no JSON. */
export const readJsonFile = (folder: Folder, name: string) =>
  Effect.map(
    FileStore.use((store) => store.read(folder, name)),
    (bytes) => bytes && jsonOf(new TextDecoder().decode(bytes))
  )

export const writeJsonFile = (folder: Folder, name: string, value: unknown) =>
  FileStore.use((store) =>
    store.write(folder, name, [new TextEncoder().encode(JSON.stringify(value))])
  )
