import type { FileSource } from '@fanleaf/shared/common/file-source'
import * as Context from 'effect/Context'
import type * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import type { Pieces } from '@/services/files/file-store'

export class ExportError extends Schema.TaggedError<ExportError>()(
  'ExportError',
  {
    reason: Schema.Literals(['cancelled', 'failed']),
    cause: Schema.Unknown,
  }
) {}

export class PickError extends Schema.TaggedError<PickError>()('PickError', {
  cause: Schema.Unknown,
}) {}

export interface OutgoingFile {
  readonly name: string
  readonly mimeType: string
  readonly pieces: Pieces
}

export interface PickedFile extends FileSource {
  /** Closes the file and removes any copy that picking it made. */
  readonly release: () => Promise<void>
}

/** The only way in or out of the app: files that the grower sends or picks. */
export class FileExchange extends Context.Service<
  FileExchange,
  {
    /**
     * The share sheet on iOS, a chosen folder on Android, a download in a
     * browser. However it ends, interruption included, no copy stays behind.
     */
    readonly send: (file: OutgoingFile) => Effect.Effect<void, ExportError>
    /** `send` succeeds even if the grower then cancels, as a download does. */
    readonly isBlind?: boolean
    /** Undefined when the grower closes the picker. */
    readonly pick: Effect.Effect<PickedFile | undefined, PickError>
  }
>()('FileExchange') {}
