// Draws the README's pictures from the demo: one strip of screens for each theme.
import { chromium, type Page } from '@playwright/test'
import { launchOptions, PHONE } from '../test/browser/support/chromium'
import { withDevServer } from '../test/browser/support/dev-server'

interface Scene {
  path: string
  /** Text to type, by the field's label. */
  typed?: Record<string, string>
  /** A selector for what loads last. */
  awaits?: string
}

const STRIPS: Record<'light' | 'dark', Scene[]> = {
  light: [
    { path: '/' },
    { path: '/plant/northern', awaits: 'img' },
    { path: '/plant/northern/diary' },
    { path: '/strains', typed: { 'Search strains': 'haze' } },
  ],
  dark: [
    {
      path: '/grow/tent/new-entry?type=climate',
      typed: { Temperature: '25', Humidity: '50' },
    },
    { path: '/plant/northern/charts', awaits: 'canvas' },
    { path: '/plant/widow/photos', awaits: 'img' },
    { path: '/compare/northern/lights' },
  ],
}

async function picture(
  page: Page,
  { path, typed = {}, awaits = 'button' }: Scene
) {
  await page.goto(path, { timeout: 0 })
  for (const [label, text] of Object.entries(typed))
    await page.getByLabel(label, { exact: true }).fill(text)
  await page.locator(awaits).first().waitFor()
  await page.waitForTimeout(2000)
  return `<img width="390" style="border-radius:32px;outline:1px solid #8886" src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`
}

withDevServer(
  'demo',
  Number(process.env.PORT ?? 8093),
  async (baseURL: string) => {
    const browser = await chromium.launch(launchOptions())
    for (const colorScheme of ['light', 'dark'] as const) {
      const page = await browser.newPage({ ...PHONE, baseURL, colorScheme })
      page.on('dialog', (unsavedChanges) => unsavedChanges.accept())
      const pictures = []
      for (const scene of STRIPS[colorScheme])
        pictures.push(await picture(page, scene))

      const strip = await browser.newPage()
      await strip.setContent(
        `<main style="display:inline-flex;gap:24px;padding:2px">${pictures.join('')}</main>`
      )
      const path = `docs/screenshots/${colorScheme}.png`
      await strip.locator('main').screenshot({ path, omitBackground: true })
      console.log(path)
    }
    await browser.close()
  }
)
