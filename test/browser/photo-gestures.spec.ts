import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { expect, test } from './support/app'
import { drawJpeg } from './support/pictures'
import { storeJpegs } from './support/stored-files'

test.use({ hasTouch: true })

const entries = Array.from({ length: 20 }, (_, index) =>
  aPhoto(`day-${index + 10}`, {
    at: `2026-03-${index + 10}T18:00:00.000+01:00`,
  })
)

async function open({ app, page }, url) {
  const jpeg = await drawJpeg(page, 600, 800)
  await storeJpegs(page, Object.keys(filesOf(entries)), jpeg)
  await app.open({
    url,
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()], entries }),
  })
}

function photoOf(page, day) {
  const frame = page.getByRole('img', { name: `Day ${day},` })
  const boxes = () =>
    Promise.all(
      [frame, frame.locator('img').last()].map((part) => part.boundingBox())
    )
  return {
    frame,
    left: async () => (await boxes())[1].x,
    async centre() {
      const [{ x, y, width, height }] = await boxes()
      return { x: x + width / 2, y: y + height / 2 }
    },
    async scale() {
      const [outer, inner] = await boxes()
      return Number((inner.width / outer.width).toFixed(1))
    },
  }
}

/** Moves each finger sideways, `[from, to]` pixels from a point. */
async function touch(page, { x, y }, ...fingers) {
  const devtools = await page.context().newCDPSession(page)
  for (let step = 0; step <= 10; step++)
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: x + from + ((to - from) * step) / 10,
        y,
      })),
    })
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  })
}

test('compared photos zoom together, or each alone', async ({ app, page }) => {
  await open({ app, page }, '/photo/haze/compare?left=day-18')
  const [left, right] = [photoOf(page, 18), photoOf(page, 29)]
  await expect(app.text('11 days apart')).toBeVisible()
  for (const neighbour of ['Day 17', 'Day 19'])
    await expect(
      app
        .find('radiogroup', 'Left photo')
        .getByRole('radio', { name: neighbour })
    ).toBeInViewport({ ratio: 0.9 })

  await expect(page.locator('img:not([alt])')).toHaveCount(0)

  await left.frame.dblclick()
  await expect.poll(right.scale).toBe(2.5)
  const before = await right.left()
  await touch(page, await left.centre(), [-40, 40])
  await expect.poll(right.left).toBeGreaterThan(before + 30)

  await app.find('checkbox', 'Zoom together').click()
  await right.frame.hover()
  await page.mouse.wheel(0, 1000)
  await expect.poll(right.scale).toBe(1)
  await touch(page, await right.centre(), [-15, -80], [15, 80])
  await expect.poll(right.scale).toBeGreaterThan(1.5)
  expect(await left.scale()).toBe(2.5)
})

test('a swipe turns the viewer’s page, unless the photo is zoomed', async ({
  app,
  page,
}) => {
  await open({ app, page }, '/photo/haze?entryId=day-12')
  const centre = await photoOf(page, 12).centre()
  await touch(page, centre, [120, -120])
  await expect(app.find('heading', 'Day 13')).toBeVisible()
  const shown = photoOf(page, 13)
  await expect.poll(shown.left).toBe(0)

  await touch(page, centre, [-20, -150], [20, 150])
  await expect.poll(shown.scale).toBeGreaterThan(2)
  const before = await shown.left()
  await touch(page, centre, [120, -120])
  await expect.poll(shown.left).toBeLessThan(before - 100)
  await expect(app.find('heading', 'Day 13')).toBeVisible()

  await page.keyboard.press('ArrowLeft')
  await expect(app.find('heading', 'Day 12')).toBeVisible()
  await expect.poll(photoOf(page, 12).left).toBe(0)
  expect(await photoOf(page, 12).scale()).toBe(1)
})
