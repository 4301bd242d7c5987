import { readdirSync, readFileSync } from 'node:fs'
import { aDiary, aGrow } from '@test/fixtures/records'
import { expect, test } from './support/app'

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
    expect(failed).toEqual([])
  })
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

test('the build holds no stand-in and no sample data', () => {
  const folder = 'dist/web/_expo/static/js/web'
  const code = readdirSync(folder)
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join()
  expect(code.includes('Create your first grow')).toBe(true)
  for (const trace of [
    'failNextWrite',
    'loseToAnotherTab',
    'Spring tent',
    'Little auto',
  ])
    expect(code.includes(trace), trace).toBe(false)
})
