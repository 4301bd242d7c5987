import { test as base, expect } from '@playwright/test'
import { storeDiary } from './storage'

export { expect }

export const startingWith = (text) =>
  new RegExp(`^${text.replace(/[^\p{L}\d ]/gu, '.')}`)

/** The app as a grower meets it: by role and label. */
export function appOn(page) {
  /** A row's name goes on with its detail, so its first line finds it too. */
  function find(role, name) {
    const named = page.getByRole(role, { name, exact: true })
    if (role !== 'button' || typeof name !== 'string') return named
    return named.or(
      page
        .getByRole(role, { name: startingWith(name) })
        .and(page.locator(':not([aria-label])'))
        .filter({ has: page.getByText(name, { exact: true }) })
    )
  }
  const field = (label) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input:visible, textarea:visible'))
  return {
    find,
    field,
    /** Text on the screen in front; earlier screens stay mounted behind it. */
    text: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden=true] *)')),
    press: (name) => find('button', name).click(),
    choose: (name) => find('radio', name).click(),
    tab: (name) => find('tab', name).click(),
    async fill(values) {
      for (const [label, value] of Object.entries(values))
        await field(label).fill(value)
    },
    /** Starts the app, with the clock running on from `now`. */
    async open({ diary, now, url = '/' } = {}) {
      if (diary) await storeDiary(page, diary)
      if (now) await page.clock.install({ time: new Date(now) })
      await page.goto(url)
    },
  }
}

/** Every test also fails on an uncaught error, or a request that leaves localhost. */
export const test = base.extend({
  app: async ({ page, context }, use) => {
    const faults = []
    page.on('pageerror', (error) => faults.push(error.message))
    await context.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => {
        faults.push(`Request to ${route.request().url()}`)
        return route.abort()
      }
    )
    await use(appOn(page))
    expect(faults).toEqual([])
  },
})
