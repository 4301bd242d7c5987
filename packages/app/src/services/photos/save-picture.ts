import * as Effect from 'effect/Effect'
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type SaveOptions,
} from 'expo-image-manipulator'
import { discardCopy, readCopy } from '@/services/photos/picked-copies'

export const loadPicture = (uri: string, longSide: number) =>
  ImageManipulator.manipulate(uri, { maxWidth: longSide, maxHeight: longSide })

/** Encodes a picture, and leaves no copy of it behind. */
export const savePicture = (
  load: () => ImageManipulatorContext,
  options: SaveOptions
) =>
  Effect.acquireUseRelease(
    Effect.tryPromise(async () => {
      const context = load()
      const image = await context.renderAsync().finally(() => context.release())
      return image.saveAsync(options).finally(() => image.release())
    }),
    ({ uri }) => Effect.tryPromise(() => readCopy(uri)),
    ({ uri }) => discardCopy(uri)
  )
