import { wateredTent } from '@test/fixtures/watered-tent'
import { expect, test } from './support/app'

test.beforeEach(async ({ app }) => {
  await app.open({ now: '2026-04-10T10:00:00+02:00', diary: wateredTent() })
})

test('half a date in an optional field is an error, not no date', async ({
  app,
  page,
}) => {
  await app.press('New grow')
  await app.fill({ Name: 'Cellar' })
  await app.field('Start date').focus()
  await page.keyboard.type('0202')
  await app.press('Save')
  await expect(app.text('Enter a full date.')).toBeVisible()

  await app.fill({ 'Start date': '0026-02-02' })
  await app.press('Save')
  await expect(app.text('Enter a full date.')).toBeVisible()

  await app.fill({ 'Start date': '2026-02-02' })
  await expect(app.text('Enter a full date.')).toBeHidden()
  await app.press('Save')
  await expect(page.getByText('Start 2 Feb')).toBeVisible()
})

test('Back takes a dialog away with its screen', async ({ app, page }) => {
  await app.text('Spring tent').click()
  await app.press('More options')
  await app.text('Delete grow').click()
  await expect(app.find('dialog', 'Delete “Spring tent”?')).toBeVisible()
  await page.goBack()
  await expect(app.text('Your grows')).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('Back asks before it drops what a sheet holds', async ({ app, page }) => {
  await app.text('Spring tent').click()
  await app.press('Add to-do')
  await app.fill({ 'What to do': 'Repot' })
  await page.goBack()
  await app.press('Keep editing')
  await expect(app.field('What to do')).toHaveValue('Repot')

  await page.goBack()
  await app.press('Discard')
  await app.press('Back')
  await expect(app.text('Your grows')).toBeVisible()
})
