import { aDiary, aGrow } from '@test/fixtures/records'
import { expect, test } from './support/app'

const INK = { light: 'rgb(26, 26, 26)', dark: 'rgb(255, 255, 255)' }

test('the theme follows the system, also in the middle of a save', async ({
  app,
  page,
}) => {
  await app.open({ diary: aDiary({ grows: [aGrow()] }), url: '/grow/tent' })
  for (const colorScheme of ['dark', 'light', 'dark', 'light']) {
    await app.press('Add plant')
    await app.fill({ Name: 'Haze' })
    await app.press('Save')
    await page.emulateMedia({ colorScheme })
    await expect(app.find('heading', 'Spring tent')).toHaveCSS(
      'color',
      INK[colorScheme]
    )
  }
})
