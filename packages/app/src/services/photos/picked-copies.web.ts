import type { ExifDates } from '@fanleaf/shared/photo/taken-at'
import * as Effect from 'effect/Effect'
import type { ImagePickerAsset } from 'expo-image-picker'

// The picker and the manipulator hand over `blob:` addresses.

export const readCopy = async (uri: string) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer())

export const discardCopy = (uri: string) =>
  Effect.sync(() => URL.revokeObjectURL(uri))

/** They end with the page. */
export const discardLeftCopies = Effect.void

export async function readExif({
  file,
}: Pick<ImagePickerAsset, 'file'>): Promise<ExifDates | undefined> {
  const { parse } = await import('exifr/dist/lite.esm.js')
  return file && parse(file, { gps: false, reviveValues: false })
}
