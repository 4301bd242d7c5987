import type { ReadError, SaveError } from '@fanleaf/shared/diary/errors'
import * as Context from 'effect/Context'
import type * as Effect from 'effect/Effect'

export const FOLDERS = ['photos', 'thumbnails', 'snapshots', 'undo'] as const
export type Folder = (typeof FOLDERS)[number]

export type Pieces = Iterable<Uint8Array> | AsyncIterable<Uint8Array>

export interface StoredFile {
  readonly name: string
  readonly size: number
  /** Milliseconds since the epoch. */
  readonly modifiedAt: number
}

/** The app's private files. Names are bare file names, never paths. */
export class FileStore extends Context.Service<
  FileStore,
  {
    /** A failed write leaves no part of the new file, and keeps an older one. */
    readonly write: (
      folder: Folder,
      name: string,
      pieces: Pieces
    ) => Effect.Effect<void, SaveError>
    /** Undefined where there is no such file. */
    readonly read: (
      folder: Folder,
      name: string
    ) => Effect.Effect<Uint8Array | undefined, ReadError>
    /** A URI that an image can load; undefined where there is no such file. */
    readonly uriOf: (
      folder: Folder,
      name: string
    ) => Effect.Effect<string | undefined, ReadError>
    readonly list: (
      folder: Folder
    ) => Effect.Effect<readonly StoredFile[], ReadError>
    /** Names that don't exist are passed over. */
    readonly remove: (
      folder: Folder,
      names: readonly string[]
    ) => Effect.Effect<void, SaveError>
    /** Empties every folder, and the app's cache. */
    readonly erase: Effect.Effect<void, SaveError>
  }
>()('FileStore') {}
