import { wateredTent } from '@test/fixtures/watered-tent'
import { press, type, wait } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import { screen } from '@testing-library/react-native'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { DiaryRepository } from '@/services/diary/repository'

const [original, ...others] = wateredTent().entries
const RESTORED = [
  { ...original, updatedAt: expect.stringMatching(/^2026-04-10/) },
  ...others,
]

async function openEntry() {
  const app = await openApp({
    diary: wateredTent(),
    url: '/plant/haze-1/diary',
  })
  await press(/^Watering/)
  return app
}

test('undoing an edit brings the old values back, stamped after the edit', async () => {
  const app = await openEntry()
  await type('pH', '5.1')
  await type('Note', '')
  await press('Save')
  const [edited] = (await app.stored()).entries
  expect(edited.ph).toBe(5.1)

  await press('Undo')
  const { entries } = await app.stored()
  expect(entries).toEqual(RESTORED)
  expect(entries[0].updatedAt > edited.updatedAt).toBe(true)
})

test('undoing a deletion brings the entry back into the diary', async () => {
  const app = await openEntry()
  await press('Delete entry')
  await press('Delete')
  expect((await app.stored()).entries).toEqual(others)

  await press('Undo')
  expect((await app.stored()).entries).toEqual(RESTORED)
  expect(screen.getByText('Pots were light')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

test('an Undo that fails can be tried again', async () => {
  const app = await openEntry()
  await press('Delete entry')
  await press('Delete')
  app.repository.failNextWrite()
  await press('Undo')
  expect(screen.getByText('Could not save')).toBeOnTheScreen()

  await press('Try again')
  expect((await app.stored()).entries).toEqual(RESTORED)
})

test('a diary that was still loading during an Undo shows what came of it', async () => {
  const slow = Effect.map(DiaryRepository, (diary) => ({
    ...diary,
    listEntries: (id) =>
      Effect.tap(diary.listEntries(id), () => Effect.sleep(2000)),
  }))
  await openApp({
    url: '/grow/tent/new-entry?plantId=haze-1&type=care',
    layer: Layer.effect(DiaryRepository, slow).pipe(
      Layer.provide(memoryRepository(wateredTent()).layer)
    ),
  })
  await wait(20_000)
  await press('Save')
  while (!screen.queryByText('Undo')) await wait(500)
  await press('Undo')
  await wait(20_000)
  expect(screen.getByText('Pots were light')).toBeOnTheScreen()
  expect(screen.queryByText('Defoliation')).toBeNull()
})
