import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { expect, test } from './support/app'
import { watchMotion } from './support/motion'

const diary = aDiary({ grows: [aGrow()], plants: [aPlant()] })

/** Presses Tab until the control has the focus. Each stop must show a ring. */
async function tabTo(control) {
  const page = control.page()
  await control.waitFor()
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return
    await page.keyboard.press('Tab')
    const unmarked = await page.evaluate(() => {
      const { activeElement: active, body } = document
      // A text field's ring goes around its outline.
      const hasRing = [active, active.parentElement]
        .map((element) => getComputedStyle(element))
        .some(
          ({ outlineStyle, outlineColor }) =>
            outlineStyle !== 'none' && outlineColor.startsWith('rgb(')
        )
      return active === body || hasRing ? '' : active.outerHTML
    })
    expect(unmarked).toBe('')
  }
  await expect(control).toBeFocused()
}

async function use(control, key = 'Enter') {
  await tabTo(control)
  await control.page().keyboard.press(key)
}

test('a grow, a plant and an entry are made by keyboard alone', async ({
  app,
  page,
}) => {
  const { keyboard } = page
  const button = (name) => app.find('button', name)
  await app.open()
  await use(button('I am 18 or older'))
  await use(button('New grow'))

  await expect(app.field('Name')).toBeFocused()
  await keyboard.type('Cellar')
  await use(app.find('radio', 'Soil'), 'ArrowRight')
  await expect(app.find('radio', 'Coco')).toBeChecked()
  await expect(app.find('radio', 'Coco')).toBeFocused()
  await use(app.find('radio', '20/4'), 'Space')
  await expect(app.find('radio', '20/4')).toBeChecked()
  await use(button('Save'), 'Space')
  await expect(app.find('heading', 'Cellar')).toBeFocused()

  await use(button('Add plant'))
  await expect(app.field('Name')).toBeFocused()
  await keyboard.type('Haze\n')
  await expect(button('Add plant')).toBeFocused()
  await use(button('Haze'))
  await expect(app.find('heading', 'Haze')).toBeFocused()

  await use(button('New entry'))
  await use(app.find('radio', 'Climate'), 'Space')
  await tabTo(app.field('Temperature'))
  await keyboard.type('24')
  await tabTo(app.field('Humidity'))
  await keyboard.type('70\n')
  await expect(button(/^Climate .*24\.0/)).toBeVisible()
  await expect(app.find('heading', 'Haze')).toBeFocused()

  await use(app.find('tab', 'Diary'), 'ArrowLeft')
  await keyboard.press('Space')
  await expect(button('Change phase')).toBeVisible()
  await expect(app.find('tab', 'Overview')).toBeFocused()
})

test('arrow keys pass every entry type', async ({ app, page }) => {
  await app.open({ diary, url: '/grow/tent/new-entry' })
  await tabTo(app.find('radio', 'Watering'))
  for (const type of [
    'Feeding',
    'Climate',
    'Light',
    'Care',
    'Photo',
    'Watering',
  ]) {
    await page.keyboard.press('ArrowRight')
    await expect(app.find('radio', type)).toBeChecked()
    await expect(app.find('radio', type)).toBeFocused()
  }
})

test('a sheet holds the focus, and gives it back', async ({ app, page }) => {
  await app.open({ diary, url: '/grow/tent' })
  await use(app.find('button', 'Add to-do'))
  await expect(app.field('What to do')).toBeFocused()
  await tabTo(app.find('button', 'Save'))
  await page.keyboard.press('Tab')
  await expect(app.find('button', 'Close')).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(app.find('button', 'Add to-do')).toBeFocused()

  await use(app.find('button', 'More options'))
  await use(app.find('button', 'Delete grow'))
  await expect(page.locator(':focus')).toContainText('Delete “Spring tent”?')
  await use(app.find('button', 'Cancel'))
  await expect(app.find('button', 'More options')).toBeFocused()
})

test('errors, details and toasts reach a screen reader', async ({
  app,
  page,
}) => {
  await app.open({ diary, url: '/grow/new' })
  await expect(app.field('Name')).toBeFocused()
  await page.keyboard.press('Enter')
  const error = await page.getByRole('alert').first().textContent()
  await expect(app.field('Name')).toHaveAccessibleDescription(error)
  await expect(app.field('Name')).toBeFocused()

  await page.getByRole('status').evaluate((region) => {
    window.spoken = ''
    new MutationObserver(() => {
      window.spoken += region.textContent
    }).observe(region, { childList: true })
  })
  await page.keyboard.type('Cellar\n')
  await expect.poll(() => page.evaluate('spoken')).toBe('Grow saved')
  await expect(app.find('button', 'Import sensor log')).toHaveAccessibleName(
    /hygrometer/
  )
})

test('scrollbars, pickers and the focus ring follow the chosen theme', async ({
  app,
  page,
}) => {
  await app.open({ diary, url: '/settings' })
  const dark = app.find('radio', 'Dark')
  await tabTo(dark)
  await expect(dark).toHaveCSS('outline-color', 'rgb(26, 26, 26)')
  await page.keyboard.press('Space')
  await expect(dark).toHaveCSS('outline-color', 'rgb(255, 255, 255)')
  await expect(dark).toHaveCSS('color-scheme', 'dark')
})

test('a sheet slides in until motion is reduced', async ({ app, page }) => {
  const takeMotion = await watchMotion(page)
  await app.open({ diary, url: '/grow/tent' })
  async function motionOfSheet() {
    await use(app.find('button', 'More options'))
    await app.press('Close')
    return takeMotion()
  }
  await expect.poll(motionOfSheet).not.toEqual([])
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await expect.poll(motionOfSheet).toEqual([])
})
