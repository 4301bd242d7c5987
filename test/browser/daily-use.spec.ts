import { wateredTent } from '@test/fixtures/watered-tent'
import { expect, test } from './support/app'

const now = '2026-04-10T10:00:00+02:00'

test.use({ viewport: { width: 390, height: 844 } })

/** Opens Home. The page counts every touch, and every key that isn't part of a number. */
async function openCounting(app, page) {
  await app.open({ now, diary: wateredTent({ grow: { waterEveryDays: 3 } }) })
  await page.evaluate(() => {
    window.taps = 0
    addEventListener('pointerdown', () => window.taps++, true)
    addEventListener(
      'keydown',
      ({ key }) => /^[\d.]$/.test(key) || window.taps++,
      true
    )
  })
  return () => page.evaluate(() => window.taps)
}

/** A control that needs scrolling to would cost more than its tap. */
async function tap(control) {
  await expect(control).toBeInViewport({ ratio: 1 })
  await control.click()
}

async function typeInto(field, digits) {
  await expect(field).toBeFocused()
  await field.page().keyboard.type(digits)
}

async function expectLogged(app, page, summary) {
  await page.goto('/plant/haze-4/diary')
  await expect(app.find('heading', 'Day 41')).toBeVisible()
  await expect(
    page.getByRole('button', { name: /^(Watering|Climate)/ }).first()
  ).toHaveAccessibleName(summary)
}

for (const button of ['Repeat: Spring tent', 'Repeat for all 4'])
  test(`"${button}" waters four plants in 2 taps`, async ({ app, page }) => {
    const taps = await openCounting(app, page)
    await tap(app.find('button', button))
    await tap(app.find('button', 'Save'))
    await expect(app.text('4 entries saved')).toBeVisible()
    expect(await taps()).toBe(2)
    await expectLogged(app, page, /^Watering · 1,500\sml(?!.*(pH|EC|Pots))/)
  })

test('a new watering with pH and EC takes 4 taps', async ({ app, page }) => {
  const taps = await openCounting(app, page)
  await tap(app.find('button', 'Water: Spring tent'))
  await typeInto(app.field('Amount per plant'), '1200')
  await tap(app.field('pH'))
  await typeInto(app.field('pH'), '6.4')
  await tap(app.field('EC'))
  await typeInto(app.field('EC'), '1.6')
  await tap(app.find('button', 'Save'))
  await expect(app.text('4 entries saved')).toBeVisible()
  expect(await taps()).toBe(4)
  await expectLogged(app, page, /1,200\sml.*pH 6.4.*EC 1.6/)
})

test('a climate reading for a grow takes 3 taps', async ({ app, page }) => {
  const taps = await openCounting(app, page)
  await tap(app.find('button', 'Climate: Spring tent'))
  await typeInto(app.field('Temperature'), '25')
  await tap(app.field('Humidity'))
  await typeInto(app.field('Humidity'), '50')
  await tap(app.find('button', 'Save'))
  await expect(app.text('4 entries saved')).toBeVisible()
  expect(await taps()).toBe(3)
  await expectLogged(app, page, /VPD 1.58\skPa/)
})

test('a watering for four plants fits the screen', async ({ app }) => {
  await app.open({ now, diary: wateredTent() })
  await app.press('Water: Spring tent')
  await expect(app.find('button', 'Use last value: pH 6.2')).toBeVisible()
  for (const control of [
    app.find('radio', 'Watering'),
    app.field('Note'),
    app.find('button', 'Save'),
  ])
    await expect(control).toBeInViewport({ ratio: 1 })
})

test('Undo is thumb-sized, covers no control and outlasts Back', async ({
  app,
  page,
}) => {
  await app.open({ now, diary: wateredTent() })
  await app.press('Spring tent')
  await app.press('Repeat: Spring tent')
  await app.press('Save')
  const { width, height } = await app.find('button', 'Undo').boundingBox()
  expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44)
  for (const name of ['More options', 'Climate: Spring tent', 'Readings log'])
    await app.find('button', name).click({ trial: true })

  await app.press('Back')
  await app.press('Undo')
  await expect(page.getByText('Watered 3 days ago')).toBeVisible()
})

for (const [locale, units] of [
  ['en-US', ['°F', 'gal']],
  ['en-GB', ['°C', 'ml']],
])
  test.describe(locale, () => {
    test.use({ locale })

    test(`a first launch takes ${units.join(' and ')}`, async ({ app }) => {
      await app.open()
      await app.press('I am 18 or older')
      await app.press('Create your first grow')
      await app.fill({ Name: 'Tent' })
      await app.press('Save')
      await app.press('Add plant')
      await app.fill({ Name: 'Haze' })
      await app.press('Save')
      await app.press('Climate: Tent')
      await expect(app.text(units[0])).toBeVisible()
      await app.choose('Watering')
      await expect(app.text(units[1])).toBeVisible()
    })
  })
