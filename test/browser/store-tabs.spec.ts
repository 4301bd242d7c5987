import { expect, test } from '@playwright/test'
import { buildSync } from 'esbuild'

// The browser's store alone on a blank page, so that a tab that has lost the
// diary can try writes that the app's screens would no longer offer.
const [script] = buildSync({
  stdin: {
    resolveDir: `${__dirname}/../..`,
    contents: `
      import * as Effect from 'effect/Effect'
      import { DiaryRepository } from '@/services/diary/repository'
      import { DeviceKeyValue } from '@/services/store/device-key-value'
      import { DeviceRepository } from '@/services/store/device-repository'
      import { KeyValue } from '@/services/store/key-value'
      import { aGrow } from './test/fixtures/records'

      const storage = Effect.runSync(Effect.provide(KeyValue, DeviceKeyValue))
      const diary = Effect.runSync(Effect.provide(DiaryRepository, DeviceRepository))
      const run = (effect) => Effect.runPromise(effect).then(
        (value) => value ?? 'done',
        (error) => error.reason ?? error._tag
      )
      let losses = 0
      storage.onLost(() => losses++)
      window.tab = {
        grows: () => run(Effect.map(diary.getGrows, (all) => all.map(({ id }) => id))),
        save: (id) => run(diary.saveGrow(aGrow({ id }))),
        erase: () => run(diary.erase),
        takeOver: () => run(storage.takeOver),
        losses: () => losses,
      }`,
  },
  alias: { '@': `${__dirname}/../../packages/app/src` },
  resolveExtensions: ['.web.ts', '.ts', '.js'],
  bundle: true,
  write: false,
}).outputFiles

async function openTab(context, baseURL) {
  const page = await context.newPage()
  await page.route('**/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '' })
  )
  const load = async () => {
    await page.goto(baseURL)
    await page.addScriptTag({ content: script.text })
  }
  await load()
  const call = (name, argument) =>
    page.evaluate(
      ([name, argument]) => window.tab[name](argument),
      [name, argument]
    )
  return { page, load, call }
}

test('a second tab waits outside until it takes over', async ({
  context,
  baseURL,
}) => {
  const first = await openTab(context, baseURL)
  expect(await first.call('save', 'tent')).toBe('done')
  const second = await openTab(context, baseURL)
  expect(await second.call('grows')).toBe('openElsewhere')
  expect(await second.call('erase')).toBe('SaveError')

  await second.call('takeOver')
  expect(await second.call('save', 'attic')).toBe('done')
  await expect.poll(() => first.call('losses')).toBe(1)
  expect(await first.call('save', 'stale')).toBe('SaveError')

  await second.page.close()
  await expect.poll(() => first.call('grows')).toEqual(['tent', 'attic'])
  await first.load()
  expect(await first.call('grows')).toEqual(['tent', 'attic'])
})

test('a full disk refuses a save, and the diary still opens and erases', async ({
  context,
  baseURL,
}) => {
  const tab = await openTab(context, baseURL)
  const tools = await context.newCDPSession(tab.page)
  const limit = (quotaSize) =>
    tools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize })
  await limit(120_000)
  expect(await tab.call('save', 'tent')).toBe('done')
  // The browser asks again once the room that it knew of is used up.
  await limit(1)
  await expect
    .poll(() => tab.call('save', 'tent'), { intervals: [0] })
    .toBe('SaveError')

  await tab.load()
  expect(await tab.call('grows')).toEqual(['tent'])
  expect(await tab.call('save', 'attic')).toBe('SaveError')
  expect(await tab.call('erase')).toBe('done')
})

test.describe('without Web Locks, as on plain http', () => {
  test.beforeEach(({ context }) =>
    context.addInitScript(() => {
      delete Navigator.prototype.locks
      delete Navigator.prototype.storage
    })
  )

  test('the newest tab has the diary, and the other is told', async ({
    context,
    baseURL,
  }) => {
    const first = await openTab(context, baseURL)
    await first.call('save', 'tent')
    const second = await openTab(context, baseURL)
    expect(await second.call('save', 'attic')).toBe('done')
    await expect.poll(() => first.call('grows')).toBe('openElsewhere')

    await first.call('takeOver')
    expect(await first.call('grows')).toEqual(['tent', 'attic'])
    await expect.poll(() => second.call('losses')).toBe(1)
  })

  test('a tab that missed the news cannot write', async ({
    context,
    baseURL,
  }) => {
    await context.addInitScript(() => {
      BroadcastChannel.prototype.postMessage = () => {}
    })
    const first = await openTab(context, baseURL)
    await first.call('save', 'tent')
    const second = await openTab(context, baseURL)
    await second.call('save', 'attic')

    expect(await first.call('losses')).toBe(0)
    expect(await first.call('save', 'stale')).toBe('SaveError')
    expect(await first.call('losses')).toBe(1)
    await second.load()
    expect(await second.call('grows')).toEqual(['tent', 'attic'])
  })
})
