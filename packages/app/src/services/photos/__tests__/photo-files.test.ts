import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { memoryKeyValue } from '@test/stand-ins/memory-key-value'
import { standInServices } from '@test/stand-ins/stand-in-services'
import { valuesOf } from '@test/stand-ins/stored-diary'
import * as Layer from 'effect/Layer'
import * as ManagedRuntime from 'effect/ManagedRuntime'
import { afterEach, expect, test, vi } from 'vitest'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { DiaryRepository } from '@/services/diary/repository'
import { deleteGrow } from '@/services/grows/delete-grow'
import { addPhotos } from '@/services/photos/add-photos'
import { noteLoosePhotos } from '@/services/photos/loose-photos'
import { sweepPhotos } from '@/services/photos/sweep-photos'
import { deletePlant } from '@/services/plants/delete-plant'
import { ROOT_KEY } from '@/services/store/format'
import { KeyValueRepository } from '@/services/store/key-value-repository'

const entries = [
  aPhoto('own'),
  aPhoto('both'),
  aPhoto('both-too', { plantId: 'kush', photoUri: 'both.jpg' }),
  aPhoto('outside', { plantId: 'auto', growId: 'balcony' }),
]
const diary = aDiary({
  grows: [aGrow(), aGrow({ id: 'balcony' })],
  plants: [
    aPlant(),
    aPlant({ id: 'kush' }),
    aPlant({ id: 'auto', growId: 'balcony' }),
  ],
  entries,
})
const ALL = ['both.jpg', 'outside.jpg', 'own.jpg']
const inUse = DiaryRepository.use((stored) => stored.listPhotosInUse)

async function launch(values, files = filesOf(entries)) {
  const standIns = standInServices({ files })
  const storage = memoryKeyValue(values ?? (await valuesOf(diary)))
  const runtime = ManagedRuntime.make(
    Layer.merge(
      standIns.layer,
      Layer.provideMerge(KeyValueRepository, storage.layer)
    )
  )
  return {
    ...standIns,
    storage,
    run: (useCase) => runtime.runPromise(useCase),
    photos() {
      const names = standIns.fileStore.namesIn('photos')
      expect(standIns.fileStore.namesIn('thumbnails')).toEqual(names)
      return names
    },
  }
}

const pickInto = (room, added = []) =>
  addPhotos(
    'library',
    { growId: 'tent', fields: { plantIds: [], note: '', photos: [] } },
    { room, onStart: vi.fn(), onPhoto: (photo) => added.push(photo) }
  )

afterEach(() => vi.useRealTimers())

test('a plant’s files go, unless another entry shows them', async () => {
  const phone = await launch()
  await phone.run(deletePlant('haze'))
  expect(phone.photos()).toEqual(['both.jpg', 'outside.jpg'])
  await phone.run(deleteGrow('tent'))
  expect(phone.photos()).toEqual(['outside.jpg'])
  expect([...phone.storage.values.values()].join()).not.toMatch(
    /(own|both).jpg/
  )
})

test('a deletion cut off at any write leaves the files of what remains', async () => {
  const outcomes = new Set()
  for (let allowed = 0; allowed < 16; allowed++) {
    const phone = await launch()
    let left = allowed
    phone.storage.hooks.beforeWrite = () => {
      if (left-- <= 0) throw new Error('Killed')
    }
    await phone.run(deleteGrow('tent')).catch(() => undefined)
    if (left >= 0) break

    const next = await launch(new Map(phone.storage.values))
    await next.run(sweepPhotos)
    const shown = [...(await next.run(inUse))].sort()
    expect(next.photos()).toEqual(shown)
    expect(phone.photos()).toEqual(expect.arrayContaining(shown))
    outcomes.add(shown.length)
  }
  expect([...outcomes]).toEqual([3, 1])
})

test('a photo that the diary has lost track of is never swept', async () => {
  const phone = await launch(undefined, filesOf([...entries, aPhoto('newer')]))
  await phone.run(deleteGrow('tent'))
  expect(phone.photos()).toEqual(['newer.jpg', 'outside.jpg'])
})

test.each([
  ['an empty', (values) => values.delete(ROOT_KEY)],
  ['a failed', (values) => values.set(ROOT_KEY, '{"form')],
])('nothing is swept after %s load', async (_, damage) => {
  const { run, storage } = await launch()
  await run(noteLoosePhotos(ALL))
  damage(storage.values)
  const next = await launch(storage.values)
  await next.run(sweepPhotos)
  expect(next.photos()).toEqual(ALL)
})

test('a full disk leaves neither half a photo nor the picker’s copy', async () => {
  const phone = await launch()
  phone.photoPicker.offer({}, {})
  phone.fileStore.failNextWrite(1)
  await expect(phone.run(pickInto(50))).rejects.toMatchObject({
    _tag: 'SaveError',
  })
  expect(phone.photos()).toEqual(ALL)
  expect(phone.photoPicker.copies.size).toBe(0)
})

test('pictures beyond the form’s room are left out, and said to be', async () => {
  const phone = await launch()
  const added = []
  phone.photoPicker.offer({}, {}, {})
  expect(await phone.run(pickInto(2, added))).toMatchObject({
    wereTooMany: true,
  })
  expect(added).toHaveLength(2)
  expect(phone.photoPicker.copies.size).toBe(0)
})

async function afterReplace() {
  const restored = [entries[0], aPhoto('restored')]
  const phone = await launch(undefined, filesOf([...entries, ...restored]))
  const backup = { diary: { ...diary, entries: restored }, files: [] }
  await phone.run(replaceWithBackup({ backup }, vi.fn()))
  await phone.run(sweepPhotos)
  expect(phone.photos()).toEqual([...ALL, 'restored.jpg'])
  return phone
}

test('a replaced diary’s photos go once that can’t be undone', async () => {
  const phone = await afterReplace()
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60 * 86_400_000 })
  await phone.run(sweepPhotos)
  expect(phone.photos()).toEqual(['own.jpg', 'restored.jpg'])
})

test('undoing a replace takes the backup’s photos away again', async () => {
  const phone = await afterReplace()
  await phone.run(undoReplace)
  expect(phone.photos()).toEqual(ALL)
})
