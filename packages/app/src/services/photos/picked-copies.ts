import type { ExifDates } from '@fanleaf/shared/photo/taken-at'
import * as Effect from 'effect/Effect'
import { Directory, File, Paths } from 'expo-file-system'
import type { ImagePickerAsset } from 'expo-image-picker'
import { tryToDiscard } from '@/services/files/native-files'

// The picker and the manipulator hand over copies in the app's cache.

export const readCopy = (uri: string): Promise<Uint8Array> =>
  new File(uri).bytes()

export const discardCopy = (uri: string) =>
  Effect.suspend(() => tryToDiscard(new File(uri)))

/** Removes the copies that a killed app had not got to. */
export const discardLeftCopies = Effect.forEach(
  ['ImagePicker', 'ImageManipulator'],
  (folder) => tryToDiscard(new Directory(Paths.cache, folder)),
  { discard: true }
)

export const readExif = async ({
  exif,
}: Pick<ImagePickerAsset, 'exif'>): Promise<ExifDates | undefined> =>
  exif ?? undefined
