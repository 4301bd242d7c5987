import { expect, test } from './support/app'
import { withDevServer } from './support/dev-server'

// One after the other: both servers would use the same NativeWind cache.
test.describe.configure({ mode: 'default', timeout: 600_000 })

const BUNDLING = { timeout: 240_000 }
const SAGE = 'rgb(128, 172, 83)'

test('npm run dev serves the real app, empty, to a browser and to a phone', ({
  app,
  baseURL,
}) =>
  withDevServer('dev', Number(new URL(baseURL).port) + 1, async (url) => {
    await app.open({ url })
    await expect(app.find('button', 'I am 18 or older')).toHaveCSS(
      'background-color',
      SAGE
    )
    await app.press('I am 18 or older')
    await expect(app.text('Create your first grow')).toBeVisible()

    const manifest = await fetch(url, {
      headers: { 'expo-platform': 'android', accept: 'application/json' },
    })
    expect((await manifest.json()).launchAsset.url).toContain(
      'platform=android'
    )
  }))

test('npm run demo serves the sample diary', ({ app, page, baseURL }) =>
  withDevServer('demo', Number(new URL(baseURL).port) + 2, async (url) => {
    await app.open({ url })
    await expect(app.find('button', 'New grow')).toHaveCSS(
      'background-color',
      SAGE
    )
    await app.press(/^Haze 1 Flowering · Day 69/)
    await expect(app.find('heading', 'Haze 1')).toBeVisible()

    // The dev server bundles these two when they are first asked for.
    await app.tab('Charts')
    await expect(page.locator('canvas').first()).toBeVisible(BUNDLING)
    await app.open({ url: `${url}/strains` })
    await expect(app.text(/^4,\d{3} strains$/)).toBeVisible(BUNDLING)
  }))
