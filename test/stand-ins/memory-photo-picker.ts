import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { PhotoError, PhotoPicker } from '@/services/photos/photo-picker'

/**
 * A camera and library that give what was offered, and are cancelled otherwise.
 * A picture is `{ fileName, taken, isBroken }`, with `taken` as EXIF writes it.
 * Its JPEG is the text "<fileName> at <long side>".
 */
export function memoryPhotoPicker(pendingPictures = []) {
  const answers = []
  /** Copies that the app has not released. */
  const copies = new Set()

  const pictureOf = ({ fileName = 'shot.jpg', taken, isBroken }) => {
    const picture = {
      fileName,
      exif: Effect.succeed(taken && { DateTimeOriginal: taken }),
      toJpeg: ({ longSide }) =>
        isBroken || !copies.has(picture)
          ? Effect.fail(new PhotoError({ reason: 'notAPicture', cause: null }))
          : Effect.succeed(
              new TextEncoder().encode(`${fileName} at ${longSide}`)
            ),
      release: Effect.sync(() => void copies.delete(picture)),
    }
    copies.add(picture)
    return picture
  }

  return {
    layer: Layer.succeed(PhotoPicker, {
      pick: () => answers.shift() ?? Effect.succeed([]),
      mayEndApp: true,
      pending: Effect.sync(() => pendingPictures.splice(0).map(pictureOf)),
      discardLeftCopies: Effect.sync(() => copies.clear()),
    }),
    copies,
    offer: (...pictures) =>
      void answers.push(Effect.sync(() => pictures.map(pictureOf))),
    refuse: (reason) =>
      void answers.push(Effect.fail(new PhotoError({ reason, cause: null }))),
    /** The next pick stays open for as long as the app lives. */
    stayOpen: () => void answers.push(Effect.never),
  }
}
