import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import exifr from 'exifr'
import { expect, test } from './support/app'
import { describeJpeg, drawJpeg, withExif } from './support/pictures'
import {
  everythingStored,
  storedPictures,
  storeJpegs,
} from './support/stored-files'

const now = '2026-04-10T10:00:00+02:00'
const kept = aPhoto('kept', { plantId: 'auto', growId: 'balcony' })
const diary = aDiary({
  grows: [aGrow(), aGrow({ id: 'balcony', name: 'Balcony' })],
  plants: [aPlant(), aPlant({ id: 'auto', name: 'Auto', growId: 'balcony' })],
  entries: [anEntry({ note: 'Thirsty' }), kept],
})

async function openForm(app) {
  await app.open({ diary, now, url: '/plant/haze/photos' })
  await app.press('New entry')
}

async function choose({ app, page }, files) {
  const dialog = page.waitForEvent('filechooser')
  await app.press('Photo library')
  await (await dialog).setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'text/plain',
    }))
  )
}

test('12: a deleted grow leaves no plant, entry or photo in storage', async ({
  app,
  page,
}) => {
  const keptPaths = Object.keys(filesOf([kept]))
  const jpeg = await drawJpeg(page, 400, 300)
  await storeJpegs(page, keptPaths, jpeg)
  await openForm(app)
  await choose({ app, page }, { 'one.jpg': jpeg, 'two.jpg': jpeg })
  await expect(app.find('button', 'Remove photo 2')).toBeVisible()
  await app.press('Save')
  await expect(app.text('2 entries saved')).toBeVisible()
  const added = (await storedPictures(page)).filter(
    (path) => !keptPaths.includes(path)
  )
  expect(added).toHaveLength(4)

  await page.goto('/grow/tent')
  await app.press('More options')
  await app.press('Delete grow')
  await expect(page.getByText('1 plant, 3 entries, 2 photos')).toBeVisible()
  await app.press('Delete')
  await expect(app.text('Grow deleted')).toBeVisible()

  expect(await storedPictures(page)).toEqual(keptPaths)
  const remains = [...(await everythingStored(page))].join()
  expect(remains).toContain('Balcony')
  const names = added.map((path) => path.split('/')[1])
  expect(
    ['Spring tent', 'Haze 1', 'Thirsty', ...names].filter((trace) =>
      remains.includes(trace)
    )
  ).toEqual([])
})

test('a rotated JPEG with a place is stored upright and without EXIF', async ({
  app,
  page,
}) => {
  const shot = withExif(await drawJpeg(page, 4000, 3000), '2026:04:03 18:30:00')
  expect(await exifr.gps(shot)).toEqual({ latitude: 52.5, longitude: 13.25 })
  await openForm(app)
  await choose({ app, page }, { 'shot.jpg': shot })
  await expect(app.field('Date and time')).toHaveValue('2026-04-03T18:30')
  await app.press('Save')
  await expect(app.text('Day 34')).toBeVisible()

  const stored = await everythingStored(page)
  const [photo, thumbnail] = (await storedPictures(page)).map((path) =>
    stored.get(path)
  )
  const corners = ['red', 'red', 'blue', 'blue']
  expect(await describeJpeg(page, photo)).toEqual({
    width: 1536,
    height: 2048,
    corners,
  })
  expect(await describeJpeg(page, thumbnail)).toEqual({
    width: 360,
    height: 480,
    corners,
  })
  for (const jpeg of [photo, thumbnail]) {
    expect(jpeg.includes('Exif')).toBe(false)
    expect(await exifr.parse(jpeg)).toBeUndefined()
  }
})

test('a file that isn’t a picture is left out, whatever its name', async ({
  app,
  page,
}) => {
  const text = Buffer.from('pH 6.2')
  await openForm(app)
  await choose(
    { app, page },
    {
      'notes.txt': text,
      'bud.jpg': await drawJpeg(page, 400, 300),
      'notes.jpg': text,
    }
  )
  await expect(page.getByText('can read: notes.txt, notes.jpg')).toBeVisible()
  await expect(app.find('button', 'Remove photo 1')).toBeVisible()
  expect(await storedPictures(page)).toHaveLength(2)
})

test('the next launch removes what a closed page left', async ({
  app,
  page,
}) => {
  const jpeg = await drawJpeg(page, 400, 300)
  await storeJpegs(page, Object.keys(filesOf([kept])), jpeg)
  await openForm(app)
  await choose({ app, page }, { 'unsaved.jpg': jpeg })
  await expect(app.find('button', 'Remove photo 1')).toBeVisible()
  await page.goto('/entry/auto/kept')
  await app.press('Delete entry')
  await app.press('Delete')
  await expect(app.find('button', 'Undo')).toBeVisible()
  expect(await storedPictures(page)).toContain('photos/kept.jpg')

  await page.reload()
  await expect.poll(() => storedPictures(page)).toEqual([])
})

test('a transparent picture is stored on white', async ({ app, page }) => {
  await openForm(app)
  const png = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 3000,
      height: 1001,
    })
      .toDataURL()
      .split(',')
      .at(1)
  )
  await choose({ app, page }, { 'leaf.png': Buffer.from(png, 'base64') })
  await expect(app.find('button', 'Remove photo 1')).toBeVisible()

  const [path] = await storedPictures(page)
  const stored = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
      const { width, height } = image
      const pen = new OffscreenCanvas(width, height).getContext('2d')
      pen.drawImage(image, 0, 0)
      return {
        width,
        height,
        values: [...new Set(pen.getImageData(0, 0, width, height).data)],
      }
    },
    [...(await everythingStored(page)).get(path)]
  )
  expect(stored).toEqual({ width: 2048, height: 683, values: [255] })
})
