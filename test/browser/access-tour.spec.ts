import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/app'
import { findCutOff } from './support/cut-off'
import { watchMotion } from './support/motion'
import { TOUR } from './support/tour'
import { guideFor, settle } from './support/tour/guide'
import { ROUTES, routeOf } from './support/tour/routes'

/** Walks a leg, and gives what `check` found and what moved at each stop. */
async function walk({ leg, routes }, { check, ...options }) {
  const takeMotion = await watchMotion(options.page)
  const faults = []
  const unseen = new Set(routes)
  const onStop = async (name) => {
    unseen.delete(routeOf(options.page.url()))
    for (const fault of [...(await check()), ...takeMotion()])
      faults.push(`${name}: ${fault}`)
  }
  await leg(guideFor({ ...options, onStop }))
  return [...faults, ...[...unseen].map((route) => `no stop at ${route}`)]
}

async function axeFaults(page, colorScheme) {
  await page.emulateMedia({ colorScheme })
  await expect(page.locator('html.dark')).toHaveCount(
    colorScheme === 'dark' ? 1 : 0
  )
  await settle(page)
  // The legacy mode spares a second page for each run.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
  // The themes differ in colour alone.
  if (colorScheme === 'dark') axe.withRules('color-contrast')
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id} in ${colorScheme} at ${html}`)
    )
}

test('the tour has a stop at every route', () => {
  const toured = Object.values(TOUR).flatMap(({ routes = [] }) => routes)
  expect(toured.sort()).toEqual([...ROUTES].sort())
})

test.describe('with reduced motion from the start', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } })

  for (const [name, leg] of Object.entries(TOUR))
    test(`axe finds nothing serious, and nothing moves: ${name}`, async ({
      app,
      page,
    }) => {
      const check = async () => [
        ...(await axeFaults(page, 'dark')),
        ...(await axeFaults(page, 'light')),
      ]
      expect(await walk(leg, { app, page, language: 'en', check })).toEqual([])
    })
})

test.describe('at 320 px in German at 200 %, with motion reduced after launch', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'de-DE' })

  for (const [name, leg] of Object.entries(TOUR))
    test(`nothing is cut off, and nothing moves: ${name}`, async ({
      app,
      page,
    }) => {
      await page.addInitScript(() =>
        addEventListener('DOMContentLoaded', () => {
          document.documentElement.style.fontSize = '200%'
        })
      )
      const faults = await walk(leg, {
        app,
        page,
        language: 'de',
        onOpen: () => page.emulateMedia({ reducedMotion: 'reduce' }),
        check: () => findCutOff(page),
      })
      expect(faults).toEqual([])
    })
})
