import AxeBuilder from '@axe-core/playwright'
import { aChartedDiary, FIVE_READINGS, NOW } from '@test/fixtures/chart-diary'
import { PALETTES } from '@/theme/tokens'
import { appOn, expect, test } from './support/app'
import { patchesIn } from './support/canvas'

// The worker that keeps the app for offline use would fetch Skia by itself.
test.use({ serviceWorkers: 'block' })

const CHARTS = {
  diary: aChartedDiary(),
  now: `${NOW}Z`,
  url: '/plant/haze/charts',
}
const plotOf = (page) =>
  page.getByRole('slider', { name: /^Temperature chart/ })
const canvasOf = (page) => page.locator('canvas').first()

async function marksOn(page, colors = PALETTES.light) {
  const canvas = canvasOf(page)
  await expect
    .poll(() => patchesIn(canvas, colors.green), { timeout: 60_000 })
    .toHaveLength(3)
  return {
    green: await patchesIn(canvas, colors.green),
    amber: await patchesIn(canvas, colors['amber-mark']),
    red: await patchesIn(canvas, colors.red),
  }
}

for (const [colorScheme, colors] of Object.entries(PALETTES))
  test(`9. Chart: five points over the shaded band, in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme })
    await app.open(CHARTS)
    const { green, amber, red } = await marksOn(page, colors)
    expect([amber.length, red.length]).toEqual([1, 1])
    // A square fills its box, and a triangle doesn't.
    expect(red[0].filled).toBe(1)
    expect(amber[0].filled).toBeLessThan(0.8)

    // The first mark is 23 °C on 20 March, and the last 27 °C three weeks later.
    const [first] = green
    const daysAt = (x) => (21 * (x - first.x)) / (red[0].x - first.x)
    const tempAt = (y) => 23 + (4 * (y - first.y)) / (red[0].y - first.y)
    const near = (...values) => values.map((value) => expect.closeTo(value, 0))
    const between = [green[1], amber[0], green[2]]
    expect(between.map(({ x }) => daysAt(x))).toEqual(near(3, 10, 17))
    expect(between.map(({ y }) => tempAt(y))).toEqual(near(27, 21.6, 24.5))

    const bandOn = async (days) => {
      const column = Math.round(first.x + ((red[0].x - first.x) * days) / 21)
      const parts = await patchesIn(
        canvasOf(page),
        colors['green-soft'],
        column
      )
      return [
        tempAt(Math.max(...parts.map(({ bottom }) => bottom))),
        tempAt(Math.min(...parts.map(({ top }) => top))),
      ]
    }
    expect(await bandOn(-6)).toEqual(near(20, 25))
    expect(await bandOn(15)).toEqual(near(22, 28))
    expect(await bandOn(16.3)).toEqual(near(20, 26))
  })

test('hovering tells value, date and grow day, and a click opens the entry', async ({
  app,
  page,
}) => {
  await app.open(CHARTS)
  const [{ x, y }] = (await marksOn(page)).amber
  await plotOf(page).hover({ position: { x, y } })
  await expect(
    app.find(
      'button',
      'Open entry, 21.6 °C, A little low, 30 Mar · 8:00 · Day 30'
    )
  ).toBeVisible()
  await page.mouse.move(0, 0)
  await expect(app.text('21.6 °C')).toBeHidden()

  await plotOf(page).hover({ position: { x, y } })
  await expect(app.text('21.6 °C')).toBeVisible()
  await plotOf(page).click({ position: { x, y } })
  await expect(app.field('Temperature')).toHaveValue('21.6')
})

test('the keyboard reaches every point and its entry', async ({
  app,
  page,
}) => {
  await app.open(CHARTS)
  await app.find('radio', 'All').press('Tab')
  await expect(plotOf(page)).toBeFocused()
  for (const [key, day] of [
    ['Home', 20],
    ['ArrowRight', 23],
    ['End', 41],
    ['ArrowLeft', 37],
  ]) {
    await page.keyboard.press(key)
    await expect(plotOf(page)).toHaveAttribute(
      'aria-valuetext',
      new RegExp(`Day ${day}$`)
    )
  }
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa'])
  expect((await axe.analyze()).violations).toEqual([])
  await plotOf(page).press('Enter')
  await expect(page).toHaveURL(`/entry/haze/${FIVE_READINGS[3].id}`)
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true })

  test('a tap or a sideways drag reads a point, and an upward drag scrolls', async ({
    app,
    page,
    context,
  }) => {
    await app.open(CHARTS)
    const { green, amber } = await marksOn(page)
    const plot = await plotOf(page).boundingBox()
    const devtools = await context.newCDPSession(page)
    const drag = async (from, to) => {
      const touch = (type, ...touchPoints) =>
        devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
      for (let step = 0; step <= 8; step++)
        await touch(step ? 'touchMove' : 'touchStart', {
          x: plot.x + from.x + ((to.x - from.x) * step) / 8,
          y: plot.y + from.y + ((to.y - from.y) * step) / 8,
        })
      await touch('touchEnd')
    }

    await page.touchscreen.tap(plot.x + green[0].x, plot.y + green[0].y)
    await expect(app.text('20 Mar · 8:00 · Day 20')).toBeVisible()
    await drag(green[0], amber[0])
    await expect(app.text('30 Mar · 8:00 · Day 30')).toBeVisible()
    await drag(green[2], { x: green[2].x, y: -120 })
    await expect
      .poll(async () => (await plotOf(page).boundingBox()).y)
      .toBeLessThan(plot.y - 100)

    await page.getByRole('button', { name: /^Open entry/ }).click()
    await expect(app.field('Temperature')).toHaveValue('21.6')
  })
})

test('Skia loads with the first chart, and a hidden tab holds no canvas', async ({
  app,
  page,
}) => {
  const fetched = []
  page.on('request', (request) =>
    fetched.push(...(request.url().match(/canvaskit\.wasm|SkiaLayers/) ?? []))
  )
  await app.open({ ...CHARTS, url: '/plant/haze/diary' })
  await expect(app.text('Day 37')).toBeVisible()
  expect(fetched).toEqual([])

  await app.tab('Charts')
  await marksOn(page)
  await app.tab('Diary')
  await expect(page.locator('canvas')).toHaveCount(0)
  await app.tab('Charts')
  await marksOn(page)
  expect(fetched).toEqual(['canvaskit.wasm', 'SkiaLayers'])
})

const FAULTS = {
  WebGL: (page) =>
    page.addInitScript(() => {
      const { getContext } = HTMLCanvasElement.prototype
      HTMLCanvasElement.prototype.getContext = function (kind, options) {
        return kind.includes('webgl')
          ? null
          : getContext.call(this, kind, options)
      }
    }),
  'Skia’s file': (page) =>
    page.route('**/canvaskit.wasm', (route) => route.abort()),
}

for (const [missing, cause] of Object.entries(FAULTS))
  test(`without ${missing} the tab says so, and the rest works`, async ({
    page,
  }) => {
    // Not the fixture: CanvasKit also reports a failed download as uncaught.
    const app = appOn(page)
    await cause(page)
    await app.open(CHARTS)
    await expect(
      page.getByText('The chart can’t be drawn').first()
    ).toBeVisible({ timeout: 60_000 })
    await expect(
      app.find('img', 'Min 21.6 °C, Mean 24.6 °C, Max 27.0 °C, In range 60 %')
    ).toBeVisible()
    await app.tab('Diary')
    await expect(app.text('Day 37')).toBeVisible()
  })
