import * as Effect from 'effect/Effect'
import { SaveFormat } from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'
import { Platform } from 'react-native'
import type { JpegSize } from '@/services/photos/photo-picker'
import { loadPicture, savePicture } from '@/services/photos/save-picture'

async function onWhite(png: Uint8Array, quality: number) {
  const { ImageFormat, Skia } = await import('@shopify/react-native-skia')
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png))
  const surface = image && Skia.Surface.Make(image.width(), image.height())
  if (!surface) throw new Error('The picture could not be drawn')
  const canvas = surface.getCanvas()
  canvas.clear(Skia.Color('white'))
  canvas.drawImage(image, 0, 0)
  const drawn = surface.makeImageSnapshot()
  const jpeg = drawn.encodeToBytes(ImageFormat.JPEG, 100 * quality)
  for (const one of [drawn, surface, image]) one.dispose()
  return jpeg
}

/** What is transparent becomes white, where Android's encoder makes it black. */
export function encodeJpeg(
  { uri, mimeType = '' }: Pick<ImagePickerAsset, 'uri' | 'mimeType'>,
  { longSide, quality }: JpegSize
) {
  const load = () => loadPicture(uri, longSide)
  return Platform.OS === 'android' && /png|webp|gif|avif/.test(mimeType)
    ? Effect.flatMap(savePicture(load, { format: SaveFormat.PNG }), (png) =>
        Effect.tryPromise(() => onWhite(png, quality))
      )
    : savePicture(load, { format: SaveFormat.JPEG, compress: quality })
}
