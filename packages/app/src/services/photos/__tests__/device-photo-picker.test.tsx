import { Skia } from '@shopify/react-native-skia'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { press, settle, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'
import * as Layer from 'effect/Layer'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as system from 'expo-image-picker'
import { Linking, Platform } from 'react-native'
import { DevicePhotoPicker } from '@/services/photos/device-photo-picker'

jest.mock('expo-image-picker')
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

const diary = aDiary({ grows: [aGrow()], plants: [aPlant()] })
const CANCELLED = { canceled: true, assets: null }
const WHITE = [255, 255, 255, 255]
let cached

function cache(text) {
  const file = new File(Paths.cache, `copy-${cached.length}.jpg`)
  file.writeSync(text)
  cached.push(file)
  return file.uri
}

function transparentPng() {
  const surface = Skia.Surface.Make(1, 1)
  surface.getCanvas().clear(Skia.Color('transparent'))
  return surface.makeImageSnapshot().encodeToBytes()
}

const aResult = () => ({
  canceled: false,
  assets: [
    {
      uri: cache('original'),
      exif: { DateTimeOriginal: '2026:04:09 07:15:00' },
    },
  ],
})

beforeEach(() => {
  cached = []
  system.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  system.launchCameraAsync.mockReset().mockResolvedValue(CANCELLED)
  ImageManipulator.manipulate.mockImplementation((_, { maxWidth }) => ({
    release: jest.fn(),
    renderAsync: async () => ({
      release: jest.fn(),
      saveAsync: async ({ format }) => ({
        uri: cache(format === 'png' ? transparentPng() : `${maxWidth} wide`),
      }),
    }),
  }))
})

async function openForm() {
  const app = await openApp({
    diary,
    url: '/plant/haze/diary',
    layer: DevicePhotoPicker,
  })
  await press('New entry')
  await press('Photo')
  return app
}

async function expectOneSavedPhoto(app) {
  await press('Save')
  const [entry, ...rest] = (await app.stored()).entries
  expect(rest).toEqual([])
  expect(entry.at).toMatch('2026-04-09T07:15')
  const { bytes } = app.fileStore.files.get(`photos/${entry.photoUri}`)
  expect(new TextDecoder().decode(bytes)).toBe('2048 wide')
  expect(cached.map((file) => file.exists)).toEqual([false, false, false])
  return entry
}

test('a denied camera offers the library, which asks for no permission', async () => {
  system.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  system.launchImageLibraryAsync.mockResolvedValue(aResult())
  const app = await openForm()
  await press('Camera')
  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen()
  expect(system.launchCameraAsync).not.toHaveBeenCalled()

  await press('Choose from the library')
  await expectOneSavedPhoto(app)
  expect(system.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
})

test('a denied library links to the system settings', async () => {
  system.launchImageLibraryAsync.mockRejectedValue({
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  })
  await openForm()
  await press('Photo library')
  await press('Open system settings')
  expect(Linking.openSettings).toHaveBeenCalled()
})

test('a cancelled camera leaves no entry and no file', async () => {
  const app = await openForm()
  await press('Camera')
  await press('Save')
  expect(system.launchCameraAsync).toHaveBeenCalled()
  expect(screen.getByText('Take or choose a photo.')).toBeOnTheScreen()
  expect((await app.stored()).entries).toEqual([])
  expect(app.fileStore.namesIn('photos')).toEqual([])
  expect(app.keyValue.values.size).toBe(0)
})

if (Platform.OS === 'android')
  test('a transparent picture is stored on white', async () => {
    system.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: cache('original'), mimeType: 'image/png' }],
    })
    const app = await openForm()
    await press('Photo library')
    const stored = [...app.fileStore.files.values()].map(({ bytes }) => [
      ...Skia.Image.MakeImageFromEncoded(
        Skia.Data.fromBytes(bytes)
      ).readPixels(),
    ])
    expect(stored).toEqual([WHITE, WHITE])
    expect(cached.map((file) => file.exists)).toEqual([false, false, false])
  })

if (Platform.OS === 'android')
  test('a pending result reopens the form after a relaunch', async () => {
    system.launchCameraAsync.mockReturnValue(new Promise(jest.fn()))
    const killed = await openForm()
    await type('Note', 'First pistils')
    await press('Camera')
    await killed.close()

    system.getPendingResultAsync.mockResolvedValueOnce(aResult())
    const app = await openApp({
      diary,
      layer: Layer.merge(DevicePhotoPicker, killed.keyValue.layer),
    })
    await settle()
    expect((await expectOneSavedPhoto(app)).note).toBe('First pistils')
  })
