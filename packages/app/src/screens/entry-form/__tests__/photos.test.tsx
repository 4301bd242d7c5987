import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { control, press, settle, type, wait } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { memoryPhotoPicker } from '@test/stand-ins/memory-photo-picker'
import { screen } from '@testing-library/react-native'
import * as Layer from 'effect/Layer'

const plants = [
  aPlant(),
  aPlant({ id: 'kush', name: 'Kush', germinationDate: '2026-04-01' }),
]
const diary = aDiary({ grows: [aGrow()], plants })

async function openForm() {
  const app = await openApp({ diary, url: '/plant/haze/photos' })
  await press('New entry')
  return app
}

const photosOn = (app) => app.fileStore.namesIn('photos')
const textOf = (app, path) =>
  new TextDecoder().decode(app.fileStore.files.get(path).bytes)

test('each library photo is copied, and becomes an entry on its own date', async () => {
  const app = await openForm()
  app.photoPicker.offer(
    { fileName: 'last-week.jpg', taken: '2026:04:03 18:30:00' },
    { fileName: 'notes.jpg', isBroken: true },
    { fileName: 'undated.jpg' }
  )
  await press('Photo library')
  expect(screen.getByText(/isn’t a picture .* notes.jpg/)).toBeOnTheScreen()
  await press('Save')

  const [first, second, ...rest] = (await app.stored()).entries
  expect(first.at).toMatch('2026-04-03T18:30')
  expect(second.at).toMatch('2026-04-10T12:00')
  expect(rest).toEqual([])
  expect(app.photoPicker.copies.size).toBe(0)
  expect(photosOn(app)).toEqual([first.photoUri, second.photoUri])
  expect(textOf(app, `photos/${first.photoUri}`)).toBe('last-week.jpg at 2048')
  expect(app.pathname()).toBe('/plant/haze/diary')
})

test('plants share one file, once its date suits each of them', async () => {
  const app = await openForm()
  await press('Kush')
  app.photoPicker.offer({ taken: '2026:03:20 10:00:00' })
  await press('Photo library')
  await press('Save')
  expect(screen.getByText(/This is before germination/)).toBeOnTheScreen()
  expect((await app.stored()).entries).toEqual([])

  await pickDate('Date and time', '2026-04-02T10:00')
  await press('Save')
  const [name, ...others] = photosOn(app)
  expect(others).toEqual([])
  expect((await app.stored()).entries).toMatchObject([
    { plantId: 'haze', photoUri: name },
    { plantId: 'kush', photoUri: name },
  ])
})

test('a failed save keeps the photo in the form, and leaves no file after it', async () => {
  const app = await openForm()
  app.photoPicker.offer({})
  await press('Camera')
  app.repository.failNextWrite()
  await press('Save')
  expect(screen.getByText('Could not save')).toBeOnTheScreen()
  await wait(20_000)
  expect(photosOn(app)).toHaveLength(1)

  await press('Close')
  await press('Discard')
  expect(photosOn(app)).toEqual([])
  expect(app.fileStore.namesIn('thumbnails')).toEqual([])
})

test('a form that Android ended returns with its draft and the shot', async () => {
  const killed = await openForm()
  killed.photoPicker.offer({ taken: '2026:04:03 18:30:00' })
  await press('Photo library')
  await type('Note', 'First pistils')
  killed.photoPicker.stayOpen()
  await press('Camera')
  await killed.close()
  await settle()

  const app = await openApp({
    diary,
    now: '2026-04-10T12:05',
    layer: Layer.mergeAll(
      killed.keyValue.layer,
      killed.fileStore.layer,
      killed.ids.layer,
      memoryPhotoPicker([{ fileName: 'pending.jpg' }]).layer
    ),
  })
  await settle()
  expect(control('Remove photo 2')).toBeOnTheScreen()
  await press('Save')

  const { entries } = await app.stored()
  expect(entries).toMatchObject([
    { plantId: 'haze', note: 'First pistils' },
    { plantId: 'haze', note: 'First pistils' },
  ])
  expect(
    entries.map(({ photoUri }) => textOf(killed, `photos/${photoUri}`))
  ).toEqual(['shot.jpg at 2048', 'pending.jpg at 2048'])
  expect([...killed.keyValue.values.keys()]).toEqual([])
})

async function openEntry() {
  const entries = [aPhoto('bud')]
  const app = await openApp({
    diary: { ...diary, entries },
    files: filesOf(entries),
    url: '/plant/haze/diary',
  })
  await press(/^Photo,/)
  return app
}

test('an edited entry keeps its photo', async () => {
  const app = await openEntry()
  await type('Note', 'Topped')
  await press('Save')
  expect((await app.stored()).entries).toMatchObject([
    { photoUri: 'bud.jpg', note: 'Topped' },
  ])
})

test('Undo brings a photo back, and its file goes once the offer has passed', async () => {
  const app = await openEntry()
  await press('Delete entry')
  await press('Delete')
  await wait(7000)
  await press('Undo')
  await wait(20_000)
  expect(photosOn(app)).toEqual(['bud.jpg'])

  await press(/^Photo,/)
  await press('Delete entry')
  await press('Delete')
  await wait(20_000)
  expect(photosOn(app)).toEqual([])
})

test('a photo’s file stays for as long as Undo is tried again', async () => {
  const app = await openEntry()
  await press('Delete entry')
  await press('Delete')
  for (const offer of ['Undo', 'Try again', 'Try again']) {
    await wait(6000)
    app.repository.failNextWrite()
    await press(offer)
  }
  await press('Try again')
  expect((await app.stored()).entries).toHaveLength(1)
  expect(photosOn(app)).toEqual(['bud.jpg'])
})

test('undoing a save removes the photo’s file', async () => {
  const app = await openForm()
  app.photoPicker.offer({})
  await press('Camera')
  await press('Save')
  await press('Undo')
  expect(photosOn(app)).toEqual([])
})
