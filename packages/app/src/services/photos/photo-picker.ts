import type { ExifDates } from '@fanleaf/shared/photo/taken-at'
import * as Context from 'effect/Context'
import type * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'

export type PhotoSource = 'camera' | 'library'

export class PhotoError extends Schema.TaggedError<PhotoError>()('PhotoError', {
  reason: Schema.Literals([
    'cameraDenied',
    'cameraFailed',
    'libraryDenied',
    'notAPicture',
  ]),
  cause: Schema.Unknown,
}) {}

export interface JpegSize {
  /** In pixels. A smaller picture keeps its size. */
  readonly longSide: number
  readonly quality: number
}

/** The system's copy of what was shot or chosen. */
export interface Picture {
  readonly fileName: string | undefined
  readonly exif: Effect.Effect<ExifDates | undefined>
  /** Encodes it anew: upright, and without any of its metadata. */
  readonly toJpeg: (size: JpegSize) => Effect.Effect<Uint8Array, PhotoError>
  /** Deletes the copy. */
  readonly release: Effect.Effect<void>
}

type Pictures = Effect.Effect<readonly Picture[], PhotoError>

export class PhotoPicker extends Context.Service<
  PhotoPicker,
  {
    /** None if the grower cancels. A browser can't enforce the limit. */
    readonly pick: (source: PhotoSource, limit: number) => Pictures
    /** Whether the system may end the app while it picks, as Android does. */
    readonly mayEndApp: boolean
    /** What was picked while the app was ended. It is given out once. */
    readonly pending: Pictures
    /** Deletes every copy that was never released. */
    readonly discardLeftCopies: Effect.Effect<void>
  }
>()('PhotoPicker') {}
