import * as Effect from 'effect/Effect'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { drain } from '@/services/files/drain'
import type { Pieces } from '@/services/files/file-store'

/** Holds files that are being written or shared. */
export const scratchFolder = () => new Directory(Paths.cache, 'scratch')

/** `delete` throws on what doesn't exist. */
export function discard(item: File | Directory) {
  if (item.exists) item.delete()
}

export const tryToDiscard = (item: File | Directory) =>
  Effect.ignore(Effect.try(() => discard(item)))

let serial = 0

/** A place in the scratch folder that nothing else uses. */
export function newScratchFile(name: string) {
  const folder = new Directory(scratchFolder(), String(++serial))
  folder.create({ intermediates: true, idempotent: true })
  return { folder, file: new File(folder, name) }
}

/** Lends an empty file, which is gone afterwards unless `use` moved it. */
export const withScratchFile = <A, E>(
  name: string,
  use: (file: File) => Effect.Effect<A, E>
) =>
  Effect.acquireUseRelease(
    Effect.try(() => newScratchFile(name)),
    ({ file }) =>
      Effect.flatMap(
        Effect.try(() => file.create({ overwrite: true })),
        () => use(file)
      ),
    ({ folder }) => tryToDiscard(folder)
  )

/** Streams into an empty file. */
export const fill = (file: File, pieces: Pieces) =>
  Effect.acquireUseRelease(
    Effect.try(() => file.open(FileMode.WriteOnly)),
    (handle) => drain(pieces, (piece) => handle.writeBytes(piece)),
    (handle) => Effect.try(() => handle.close())
  )
