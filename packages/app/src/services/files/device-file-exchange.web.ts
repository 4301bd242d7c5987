import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { getDocumentAsync } from 'expo-document-picker'
import { blobOf } from '@/services/files/blob-of'
import {
  ExportError,
  FileExchange,
  PickError,
  type PickedFile,
} from '@/services/files/file-exchange'

/** Browsers don't tell when a download has taken hold of its blob. */
const DOWNLOAD_GRACE_MS = 60_000

function download(blob: Blob, name: string) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(blob)
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS)
}

async function pick(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false })
  const asset = assets?.[0]
  if (!asset?.file) return undefined
  const { file, uri } = asset
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  }
}

export const DeviceFileExchange = Layer.succeed(FileExchange, {
  isBlind: true,
  send: ({ name, mimeType, pieces }) =>
    blobOf(pieces, mimeType).pipe(
      Effect.flatMap((blob) => Effect.try(() => download(blob, name))),
      Effect.mapError((cause) => new ExportError({ reason: 'failed', cause }))
    ),
  pick: Effect.tryPromise({
    try: pick,
    catch: (cause) => new PickError({ cause }),
  }),
})
