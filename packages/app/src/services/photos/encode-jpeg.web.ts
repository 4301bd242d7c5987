import * as Effect from 'effect/Effect'
import { SaveFormat } from 'expo-image-manipulator'
import type { JpegSize } from '@/services/photos/photo-picker'
import { loadPicture, savePicture } from '@/services/photos/save-picture'

/** The size that `loadPicture` gives, without drawing the picture twice. */
async function measure(uri: string, longSide: number) {
  const image = new Image()
  await new Promise((onload, onerror) =>
    Object.assign(image, { onload, onerror, src: uri })
  )
  const scale = Math.min(1, longSide / Math.max(image.width, image.height))
  const scaled = (side: number) => Math.max(1, Math.round(side * scale))
  return { width: scaled(image.width), height: scaled(image.height) }
}

/** What is transparent becomes white, where a canvas makes it black. */
export const encodeJpeg = (
  { uri }: { uri: string },
  { longSide, quality }: JpegSize
) =>
  Effect.flatMap(
    Effect.tryPromise(() => measure(uri, longSide)),
    (size) =>
      savePicture(
        () =>
          loadPicture(uri, longSide).extent({
            ...size,
            backgroundColor: 'white',
          }),
        { format: SaveFormat.JPEG, compress: quality }
      )
  )
