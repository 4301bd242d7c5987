import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import {
  clear,
  createStore,
  delMany,
  get,
  promisifyRequest,
  set,
} from 'idb-keyval'
import { blobOf } from '@/services/files/blob-of'
import { FileStore, type Folder } from '@/services/files/file-store'
import { saving, tryRead } from '@/services/store/attempts'

interface Row {
  readonly folder: Folder
  readonly name: string
  readonly blob: Blob
  readonly modifiedAt: number
}

const keyOf = (folder: Folder, name: string) => `${folder}/${name}`

export const DeviceFileStore = Layer.sync(FileStore, () => {
  const rows = createStore('fanleaf-files', 'files')
  const urls = new Map<string, string>()

  const change = (keys: readonly string[], write: () => Promise<void>) =>
    Effect.tryPromise(async () => {
      await write()
      for (const key of keys) {
        const url = urls.get(key)
        if (url) URL.revokeObjectURL(url)
        urls.delete(key)
      }
    }).pipe(Effect.uninterruptible)

  const rowsIn = (folder: Folder) =>
    rows('readonly', (all) => {
      const range = IDBKeyRange.bound(
        keyOf(folder, ''),
        keyOf(folder, '\uffff')
      )
      return promisifyRequest<Row[]>(all.getAll(range))
    })

  return FileStore.of({
    write: (folder, name, pieces) =>
      blobOf(pieces, name.endsWith('.jpg') ? 'image/jpeg' : '').pipe(
        Effect.flatMap((blob) => {
          const key = keyOf(folder, name)
          const row: Row = { folder, name, blob, modifiedAt: Date.now() }
          return change([key], () => set(key, row, rows))
        }),
        saving
      ),

    read: (folder, name) =>
      tryRead(async () => {
        const row = await get<Row>(keyOf(folder, name), rows)
        return row && new Uint8Array(await row.blob.arrayBuffer())
      }),

    uriOf: (folder, name) =>
      tryRead(async () => {
        const key = keyOf(folder, name)
        const row = await get<Row>(key, rows)
        if (row && !urls.has(key)) urls.set(key, URL.createObjectURL(row.blob))
        return row && urls.get(key)
      }),

    list: (folder) =>
      tryRead(async () =>
        (await rowsIn(folder)).map(({ name, blob, modifiedAt }) => ({
          name,
          size: blob.size,
          modifiedAt,
        }))
      ),

    remove: (folder, names) => {
      const keys = names.map((name) => keyOf(folder, name))
      return change(keys, () => delMany(keys, rows)).pipe(saving)
    },

    erase: Effect.suspend(() =>
      change([...urls.keys()], () => clear(rows))
    ).pipe(saving),
  })
})
