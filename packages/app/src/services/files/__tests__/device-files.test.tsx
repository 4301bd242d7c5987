import * as Effect from 'effect/Effect'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform, Share } from 'react-native'
import { DeviceFileExchange } from '@/services/files/device-file-exchange'
import { DeviceFileStore } from '@/services/files/device-file-store'
import { FileExchange } from '@/services/files/file-exchange'
import { FileStore } from '@/services/files/file-store'

// The file system here is the in-memory one that expo-file-system ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const run = Effect.runPromise
const store = Effect.runSync(Effect.provide(FileStore, DeviceFileStore))
const exchange = Effect.runSync(
  Effect.provide(FileExchange, DeviceFileExchange)
)

const PIECES = [Uint8Array.of(104), Uint8Array.of(105)]
function* failing() {
  yield Uint8Array.of(1)
  throw new Error('The disk is full')
}

const filesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof File ? item : filesIn(item)))

afterEach(async () => {
  jest.restoreAllMocks()
  expect(filesIn(Paths.cache)).toEqual([])
  await run(store.erase)
})

test('a file is written, listed, read and removed', async () => {
  await run(store.write('photos', 'a.jpg', PIECES))
  expect(await run(store.list('photos'))).toEqual([
    { name: 'a.jpg', size: 2, modifiedAt: expect.any(Number) },
  ])
  expect(await run(store.uriOf('photos', 'a.jpg'))).toMatch(/photos\/a\.jpg$/)
  await run(store.remove('photos', ['never.jpg', 'a.jpg']))
  expect(await run(store.read('photos', 'a.jpg'))).toBeUndefined()
  expect(await run(store.list('undo'))).toEqual([])
})

test('a failed write keeps the older file', async () => {
  await run(store.write('snapshots', 'a', PIECES))
  const error = await run(Effect.flip(store.write('snapshots', 'a', failing())))
  expect(error._tag).toBe('SaveError')
  expect([...(await run(store.read('snapshots', 'a')))]).toEqual([104, 105])
})

test('erasing empties the folders and the cache', async () => {
  await run(store.write('photos', 'a.jpg', PIECES))
  new File(Paths.cache, 'copy.jpg').create()
  await run(store.erase)
  expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([])
})

describe('sending', () => {
  const send = (pieces) =>
    exchange.send({ name: 'a.zip', mimeType: 'application/zip', pieces })

  /** Plays the grower, and gives a way to see what they received. */
  function accept() {
    const folder = new Directory(Paths.document, 'picked')
    const shared = []
    if (folder.exists) folder.delete()
    folder.create()
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
    jest.spyOn(Share, 'share').mockImplementation(async ({ url }) => {
      shared.push(await new File(url).text())
      return { action: Share.sharedAction }
    })
    return () =>
      Platform.OS === 'ios' ? shared : filesIn(folder).map((f) => f.textSync())
  }

  test('delivers the file', async () => {
    const received = accept()
    await run(send(PIECES))
    expect(received()).toEqual(['hi'])
  })

  test('delivers no part of a file that fails', async () => {
    const received = accept()
    expect((await run(Effect.flip(send(failing())))).reason).toBe('failed')
    expect(received()).toEqual([])
  })

  test('tells when the sheet or the folder picker is closed', async () => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })
    jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: Share.dismissedAction })
    expect((await run(Effect.flip(send(PIECES)))).reason).toBe('cancelled')
  })
})

test.each([
  ['file:///app/tmp/fanleaf-Inbox/a.zip', false],
  ['file:///storage/Download/a.zip', true],
])('after picking %s, that it remains is %s', async (uri, remains) => {
  const file = new File(uri)
  file.create({ intermediates: true })
  await file.write(Uint8Array.of(1, 2, 3))
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.zip' }] })

  const picked = await run(exchange.pick)
  const reads = await Promise.all([picked.read(2, 9), picked.read(0, 2)])
  expect(picked.size).toBe(3)
  expect(reads.map((bytes) => [...bytes])).toEqual([[3], [1, 2]])
  await picked.release()
  expect(file.exists).toBe(remains)
})
