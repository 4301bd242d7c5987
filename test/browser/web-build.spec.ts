import { readdirSync, readFileSync } from 'node:fs'
import { aDiary, aGrow } from '@test/fixtures/records'
import { appOn, expect, test } from './support/app'

function builtCode() {
  const folder = 'dist/web/_expo/static/js/web'
  return readdirSync(folder)
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join()
}

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' })

  test('the app opens offline after the first visit, fonts included', async ({
    app,
    page,
    context,
  }) => {
    await app.open({ diary: aDiary({ grows: [aGrow()] }) })
    await page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated'
    )
    await context.setOffline(true)

    const failed = []
    page.on('requestfailed', (request) => failed.push(request.url()))
    await page.goto('/grow/tent')
    await expect(app.find('heading', 'Spring tent')).toBeVisible()
    await expect
      .poll(() =>
        page.evaluate(() => [...document.fonts].map(({ status }) => status))
      )
      .toEqual(Array(4).fill('loaded'))
    expect(failed).toEqual([])
  })

  test('the offline copy waits for no timer, since a visit may be short', async ({
    page,
  }) => {
    await page.clock.install({ time: 0 })
    await page.clock.pauseAt(60_000)
    await page.goto('/')
    await expect
      .poll(() => page.evaluate(() => !!navigator.serviceWorker.controller))
      .toBe(true)
  })
})

test('the browser finds the manifest that installs the app', async ({
  app,
  page,
  context,
}) => {
  await app.open()
  const devtools = await context.newCDPSession(page)
  await expect
    .poll(() => devtools.send('Page.getAppManifest'))
    .toMatchObject({
      errors: [],
      manifest: { name: 'Fanleaf', display: 'kStandalone' },
    })
})

test('a launch fetches every screen, and none of the heavy code', async ({
  app,
  page,
  context,
}) => {
  const scripts = []
  page.on('request', (request) => {
    if (request.url().includes('/static/js/'))
      scripts.push(request.response().then((response) => response.text()))
  })
  await app.open({ diary: aDiary({ grows: [aGrow()] }) })
  await expect(app.find('button', 'Spring tent')).toBeVisible()
  const code = async () => (await Promise.all(scripts)).join()
  await expect
    .poll(async () => (await code()).includes('GrowFormScreen'))
    .toBe(true)
  // The toasts are the last to be asked for.
  await expect(page.getByRole('status').last()).toBeAttached()
  await page.waitForLoadState('networkidle')
  // Skia, the catalogue, the zip code and the CSV code.
  for (const trace of [
    'CanvasKit',
    'Super Silver Haze',
    'invalid zip data',
    'UndetectableDelimiter',
  ]) {
    expect(builtCode().includes(trace), trace).toBe(true)
    expect((await code()).includes(trace), trace).toBe(false)
  }

  await context.setOffline(true)
  await app.press('New grow')
  await app.fill({ Name: 'Balcony' })
  await app.press('Save')
  await expect(app.find('heading', 'Balcony')).toBeVisible()
})

test('a screen whose file didn’t arrive opens on the next try', async ({
  page,
}) => {
  // Not the fixture: React reports the failed fetch as an error.
  const app = appOn(page)
  await page.route('**/targets-*.js', (route) => route.abort())
  await app.open({ diary: aDiary(), url: '/targets' })
  await expect(app.find('button', 'Try again')).toBeVisible()
  await page.unrouteAll()
  await app.press('Try again')
  await app.tab('Settings')
  await app.press('Target ranges')
  await expect(app.find('heading', 'Target ranges')).toBeVisible()
})

test('the page may talk to its own origin only', async ({
  app,
  page,
  baseURL,
}) => {
  // The test's own server, under a name that makes it another origin.
  const other = baseURL.replace('localhost', '127.0.0.1')
  await app.open()
  const blocked = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) =>
          resolve(event.effectiveDirective)
        )
        fetch(url).catch(() => undefined)
      }),
    other
  )
  expect(blocked).toBe('connect-src')
})

test('the first script leaves out other screens and Reanimated', () => {
  const page = readFileSync('dist/web/index.html', 'utf8')
  const [first] = page.match(/\/_expo\S+\/index-\w+\.js/)
  const code = readFileSync(`dist/web${first}`, 'utf8')
  expect(code.includes('HomeScreen')).toBe(true)
  for (const trace of ['GrowFormScreen', 'useSharedValue']) {
    expect(builtCode().includes(trace), trace).toBe(true)
    expect(code.includes(trace), trace).toBe(false)
  }
})

test('the build holds only the parts of Effect in use', () => {
  const code = builtCode()
  expect(code.includes('~effect/Layer')).toBe(true)
  expect(code.includes('~effect/Cron')).toBe(false)
})

test('the build holds no stand-in and no sample data', () => {
  const code = builtCode()
  expect(code.includes('Create your first grow')).toBe(true)
  for (const trace of [
    'failNextWrite',
    'loseToAnotherTab',
    'Spring tent',
    'Little auto',
  ])
    expect(code.includes(trace), trace).toBe(false)
})
