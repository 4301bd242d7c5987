import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { launch } from '@test/stand-ins/stored-diary'
import { runPromise } from 'effect/Effect'
import { appOn, expect, test } from './support/app'
import { drawJpeg } from './support/pictures'
import { loseStore } from './support/storage'
import {
  everythingStored,
  storedKeys,
  storeJpegs,
} from './support/stored-files'

const photos = [aPhoto('first'), aPhoto('second')]
const diary = aDiary({
  settings: { tempUnit: 'F' },
  grows: [aGrow()],
  plants: [aPlant()],
  entries: [anEntry({ note: 'Blätter hängen 🌱' }), ...photos],
})

async function openWithPhotos(app, page, url) {
  for (const [index, path] of Object.keys(filesOf(photos)).entries())
    await storeJpegs(page, [path], await drawJpeg(page, 80 + index, 60))
  await app.open({ diary, url })
}

/** The diary and the photo bytes that the browser's own storage holds. */
async function stateOf(page) {
  const stored = [...(await everythingStored(page))]
  const values = new Map(stored.map(([key, bytes]) => [key, String(bytes)]))
  const { settings, ...lists } = await runPromise(
    launch(values).repository.readAll
  )
  const files = stored.filter(([key]) => key.endsWith('.jpg'))
  return { tempUnit: settings.tempUnit, lists, files }
}

test('export, "Delete all data", restore, and everything is back', async ({
  app,
  page,
}) => {
  await openWithPhotos(app, page, '/settings')
  const before = await stateOf(page)
  expect(before.files).toHaveLength(4)
  const cancelled = page.waitForEvent('download')
  await app.press('Full backup')
  await (await cancelled).cancel()
  await app.press('Not saved')
  await expect(app.text(/^None made yet/)).toBeVisible()

  const download = page.waitForEvent('download')
  await app.press('Full backup')
  const backup = await (await download).path()
  await app.press('It is saved')
  await expect(app.text(/^Last made/)).toBeVisible()

  await app.press('Delete all data')
  await app.press('Delete')
  await expect(app.find('button', 'I am 18 or older')).toBeVisible()
  expect(await storedKeys(page)).toEqual(['writer'])
  await app.press('I am 18 or older')

  const chooser = page.waitForEvent('filechooser')
  await app.press('Restore a backup')
  await (await chooser).setFiles(backup)
  await app.press('Restore')
  await expect(app.text('Spring tent')).toBeVisible()

  await page.goto('/plant/haze/diary')
  await expect(app.text('Blätter hängen 🌱')).toBeVisible()
  expect(await stateOf(page)).toEqual(before)
})

test('a browser that lost its database gets the diary back from the snapshot', async ({
  app,
  page,
}) => {
  await openWithPhotos(app, page, '/')
  await expect.poll(() => storedKeys(page)).toContain('snapshots/a.head.json')
  const before = await stateOf(page)
  await loseStore(page)

  await page.goto('/')
  await app.press('Restore the snapshot')
  await app.press('Restore')
  await expect(app.text('Spring tent')).toBeVisible()
  expect(await stateOf(page)).toEqual(before)
})

test('two tabs hand the diary back and forth', async ({ app, context }) => {
  await app.open({ diary })
  await expect(app.text('Spring tent')).toBeVisible()
  const second = appOn(await context.newPage())
  await second.open({ url: '/grow/tent/edit' })
  await second.press('Use it here')
  await expect(app.text('Your diary is open in another tab')).toBeVisible()
  await second.fill({ Name: 'Cellar' })
  await second.press('Save')
  await expect(second.text('Cellar')).toBeVisible()

  await app.press('Use it here')
  await expect(app.text('Cellar')).toBeVisible()
})
