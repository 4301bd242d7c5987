import { joinBytes } from '@fanleaf/shared/backup/bytes'
import { SaveError } from '@fanleaf/shared/diary/errors'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { drain } from '@/services/files/drain'
import { ExportError, FileExchange } from '@/services/files/file-exchange'
import { FileStore } from '@/services/files/file-store'

const bytesOf = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content

const collect = (pieces) =>
  Effect.suspend(() => {
    const parts = []
    return Effect.map(
      drain(pieces, (piece) => parts.push(piece.slice())),
      () => joinBytes(parts)
    )
  })

function dataUriOf(bytes) {
  let binary = ''
  for (let from = 0; from < bytes.length; from += 8192) {
    binary += String.fromCharCode(...bytes.subarray(from, from + 8192))
  }
  const type = { 137: 'png', 60: 'svg+xml' }[bytes[0]] ?? 'jpeg'
  return `data:image/${type};base64,${btoa(binary)}`
}

/** `initial` maps paths such as `photos/a.jpg` to bytes or text. */
export function memoryFileStore(initial = {}) {
  /** By path: `{ bytes, modifiedAt }`. */
  const files = new Map()
  const put = (path, content, modifiedAt = Date.now()) => {
    files.set(path, { bytes: bytesOf(content), modifiedAt })
  }
  for (const [path, content] of Object.entries(initial)) put(path, content)

  const namesIn = (folder) =>
    [...files.keys()]
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1))
      .sort()

  let writesUntilFailure = Number.POSITIVE_INFINITY

  const layer = Layer.succeed(FileStore, {
    write: (folder, name, pieces) =>
      collect(pieces).pipe(
        Effect.flatMap((bytes) =>
          writesUntilFailure-- === 0
            ? Effect.fail(new Error('The disk is full'))
            : Effect.sync(() => put(`${folder}/${name}`, bytes))
        ),
        Effect.mapError((cause) => new SaveError({ cause }))
      ),
    read: (folder, name) =>
      Effect.sync(() => files.get(`${folder}/${name}`)?.bytes),
    uriOf: (folder, name) =>
      Effect.sync(() => {
        const file = files.get(`${folder}/${name}`)
        if (file) file.uri ??= dataUriOf(file.bytes)
        return file?.uri
      }),
    list: (folder) =>
      Effect.sync(() =>
        namesIn(folder).map((name) => {
          const { bytes, modifiedAt } = files.get(`${folder}/${name}`)
          return { name, size: bytes.length, modifiedAt }
        })
      ),
    remove: (folder, names) =>
      Effect.sync(() => {
        for (const name of names) files.delete(`${folder}/${name}`)
      }),
    erase: Effect.sync(() => files.clear()),
  })

  return {
    layer,
    files,
    put,
    namesIn,
    /** Makes one write fail, after letting `skip` others through. */
    failNextWrite: (skip = 0) => {
      writesUntilFailure = skip
    },
  }
}

export function memoryFileExchange() {
  /** What the app sent: `{ name, mimeType, bytes, text }`. */
  const sent = []
  const offered = []
  /** Picked files that the app has not released. */
  const open = new Set()
  let refusal

  const layer = Layer.succeed(FileExchange, {
    send: ({ name, mimeType, pieces }) =>
      Effect.gen(function* () {
        const bytes = yield* Effect.mapError(
          collect(pieces),
          (cause) => new ExportError({ reason: 'failed', cause })
        )
        const reason = refusal
        refusal = undefined
        if (reason) yield* new ExportError({ reason, cause: undefined })
        sent.push({
          name,
          mimeType,
          bytes,
          get text() {
            return new TextDecoder().decode(bytes)
          },
        })
      }),
    pick: Effect.sync(() => {
      const next = offered.shift()
      if (!next) return undefined
      const file = {
        name: next.name,
        size: next.bytes.length,
        read: async (offset, length) =>
          next.bytes.slice(offset, offset + length),
        release: async () => {
          open.delete(file)
        },
      }
      open.add(file)
      return file
    }),
  })

  return {
    layer,
    sent,
    open,
    /** The next pick gives this file. With none offered, the picker is closed. */
    offer: (name, content) => {
      offered.push({ name, bytes: bytesOf(content) })
    },
    /** `'failed'`, or `'cancelled'` as when the share sheet is closed. */
    failNextSend: (reason = 'failed') => {
      refusal = reason
    },
  }
}
