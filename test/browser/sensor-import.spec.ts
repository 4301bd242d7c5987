import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { tentLog } from '@test/fixtures/sensor-file'
import { expect, test } from './support/app'

const file = {
  name: 'Canopy_export_202604101200.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(tentLog({ rows: 50_000, from: '2026-03-06T00:00' })),
}

async function pick(app, page) {
  const chooser = page.waitForEvent('filechooser')
  await app.press('Choose a file')
  await (await chooser).setFiles(file)
}

/** Notes the progress on each frame drawn, and may press Cancel past a mark. */
const watchProgress = (page, cancelAt = Infinity) =>
  page.evaluate((mark) => {
    const drawn = new Set()
    window.drawn = drawn
    const look = () => {
      const bar = document.querySelector(
        '[role=progressbar][aria-label="Reading the file"]'
      )
      const percent = Number(bar?.ariaValueNow)
      if (percent > 0 && percent < 100) drawn.add(percent)
      if (percent >= mark) document.querySelector('[aria-label=Cancel]').click()
      else requestAnimationFrame(look)
    }
    look()
  }, cancelAt)

test('50,000 rows go from the picker to a chart while the page responds', async ({
  app,
  page,
  context,
}) => {
  await app.open({
    url: '/grow/tent',
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()] }),
  })
  await app.press('Import sensor log')
  // On a fast machine the file would be read between two frames.
  const devtools = await context.newCDPSession(page)
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 })

  await watchProgress(page, 1)
  await pick(app, page)
  await expect.poll(() => page.evaluate(() => window.drawn.size)).toBe(1)
  await expect(app.text('See the nights that nobody logs')).toBeVisible()

  await watchProgress(page)
  await pick(app, page)
  await app.text('50,000').waitFor()
  expect(await page.evaluate(() => window.drawn.size)).toBeGreaterThan(2)
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 })
  await expect(page.locator('canvas:visible')).toHaveCount(1)

  await app.press('Import')
  await expect(app.text(`50,000 rows · ${file.name}`)).toBeVisible()

  await page.goto('/plant/haze/charts')
  await app.choose('All')
  await expect(app.text('Canopy').first()).toBeVisible()
  await expect(page.getByLabel(/^Temperature chart.*Mean 23\.3/)).toBeVisible()
  await expect(page.locator('canvas').first()).toBeVisible()
})
