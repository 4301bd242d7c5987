import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { hasProperty } from 'effect/Predicate'
import { getDocumentAsync } from 'expo-document-picker'
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { Platform } from 'react-native'
import { errand } from '@/services/lock/errand'
import { encodeJpeg } from '@/services/photos/encode-jpeg'
import {
  PhotoError,
  PhotoPicker,
  type PhotoSource,
  type Picture,
} from '@/services/photos/photo-picker'
import {
  discardCopy,
  discardLeftCopies,
  readExif,
} from '@/services/photos/picked-copies'

// At full quality the picker copies the file instead of encoding it once more.
const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  exif: true,
}

const REASONS = {
  camera: { denied: 'cameraDenied', failed: 'cameraFailed' },
  library: { denied: 'libraryDenied', failed: 'notAPicture' },
} as const

type Asset = Pick<
  ImagePickerAsset,
  'uri' | 'fileName' | 'file' | 'exif' | 'mimeType'
>

const pictureOf = (asset: Asset): Picture => ({
  fileName: asset.fileName ?? undefined,
  exif: Effect.promise(() => readExif(asset).catch(() => undefined)),
  toJpeg: (size) =>
    Effect.mapError(
      encodeJpeg(asset, size),
      (cause) => new PhotoError({ reason: 'notAPicture', cause })
    ),
  release: discardCopy(asset.uri),
})

const isDenial = (cause: unknown) =>
  hasProperty(cause, 'code') && String(cause.code).includes('PERMISSION')

const ask = <A>(source: PhotoSource, call: () => Promise<A>) =>
  Effect.tryPromise({
    try: () => errand(call),
    catch: (cause) =>
      new PhotoError({
        reason: REASONS[source][isDenial(cause) ? 'denied' : 'failed'],
        cause,
      }),
  })

const picturesOf = ({ assets }: { assets?: Asset[] | null }) =>
  assets?.map(pictureOf) ?? []

const shoot = Effect.gen(function* () {
  const { granted } = yield* ask('camera', requestCameraPermissionsAsync)
  if (!granted) yield* new PhotoError({ reason: 'cameraDenied', cause: null })
  return yield* ask('camera', () => launchCameraAsync(OPTIONS))
})

// In a browser, the image picker drops a whole pick over one file of another type.
async function chooseFiles() {
  const { assets } = await getDocumentAsync({
    type: 'image/*',
    multiple: true,
    base64: false,
  })
  return {
    assets: assets?.map((file): Asset => ({ ...file, fileName: file.name })),
  }
}

// The system's own picker needs no permission.
const choose = (selectionLimit: number) =>
  ask('library', async () =>
    Platform.OS === 'web'
      ? chooseFiles()
      : launchImageLibraryAsync({
          ...OPTIONS,
          allowsMultipleSelection: selectionLimit > 1,
          selectionLimit,
        })
  )

const picker = PhotoPicker.of({
  pick: (source, limit) =>
    Effect.map(source === 'camera' ? shoot : choose(limit), picturesOf),
  discardLeftCopies,
  mayEndApp: Platform.OS === 'android',
  pending: ask('camera', async () => {
    const result = await getPendingResultAsync()
    if (result && 'code' in result) throw result
    return result ? picturesOf(result) : []
  }),
})

export const DevicePhotoPicker = Layer.succeed(PhotoPicker, picker)
