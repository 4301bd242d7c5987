import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { expect, test } from './support/app'

const now = '2026-05-08T10:00:00+02:00'
const VEGETATIVE = { vegetative: '2026-03-15' }

const openPlant = (app, plant = {}, grow = {}) =>
  app.open({
    now,
    url: '/plant/haze',
    diary: aDiary({ grows: [aGrow(grow)], plants: [aPlant(plant)] }),
  })

async function startEntry(app, type, values) {
  await app.press('New entry')
  await app
    .find('radiogroup', 'Entry type')
    .getByRole('radio', { name: type })
    .click()
  await app.fill(values)
}

async function log(app, type, values) {
  await startEntry(app, type, values)
  await app.press('Save')
  await expect(app.find('tab', 'Diary')).toHaveAttribute(
    'aria-selected',
    'true'
  )
}

const RED = 'rgb(254, 228, 226)'
const GREEN = 'rgb(220, 236, 203)'
const expectLight = (app, label, colour) =>
  expect(app.find('img', label)).toHaveCSS('background-color', colour)

test('1: a fresh install starts empty', async ({ app }) => {
  await app.open()
  await app.press('I am 18 or older')
  await expect(app.text('Create your first grow')).toBeVisible()
})

test('2: declining blocks the app, whatever the address', async ({
  app,
  page,
}) => {
  await app.open()
  await app.press('I am under 18')
  await expect(app.text('Fanleaf is for adults only')).toBeVisible()
  await expect(page.locator('button, a, [role=tab]')).toHaveCount(0)

  for (const url of ['/', '/settings', '/grow/new', '/targets', '/nowhere']) {
    await page.goto(url)
    await expect(page.getByRole('button')).toHaveText([
      'I am 18 or older',
      'I am under 18',
    ])
  }
  await page.goBack()
  await expect(app.find('button', 'I am under 18')).toBeVisible()
})

test('3: the harvest date follows the plan, then the real start of flowering', async ({
  app,
}) => {
  await app.open({
    now,
    url: '/grow/tent',
    diary: aDiary({ grows: [aGrow()] }),
  })
  await app.press('Add plant')
  await app.fill({ Name: 'Haze 1', 'Germination date': '2026-03-01' })
  await expect(app.field('Planned veg days')).toHaveValue('28')
  await expect(app.field('Expected flower days')).toHaveValue('63')
  await app.press('Save')
  await app.press(/^Haze 1.*Harvest 14 Jun/)

  for (const [phase, date] of [
    ['Vegetative', '2026-03-15'],
    ['Flowering', '2026-04-05'],
  ]) {
    await app.press('Change phase')
    await app.choose(phase)
    await app.fill({ Date: date })
    await app.press('Save')
  }
  await app.press('Set to 12/12')
  await expect(app.text('Harvest 7 Jun · in 30 days')).toBeVisible()
  await expect(app.text('Flowering · week 5, day 34')).toBeVisible()
})

test('4: 25 °C and 50 % give a red VPD of 1.58 in flowering', async ({
  app,
}) => {
  await openPlant(app, { since: { ...VEGETATIVE, flowering: '2026-04-05' } })
  await startEntry(app, 'Climate', { Temperature: '25', Humidity: '50' })
  await expect(app.find('group', 'VPD')).toContainText(/1\.58\skPa.*Too high/)
  await app.press('Save')
  await expectLight(app, 'VPD 1.58 kPa, Too high', RED)
})

test('5: PPFD 600 over 18 hours gives a green DLI of 38.9 in veg', async ({
  app,
}) => {
  await openPlant(app, { since: VEGETATIVE })
  await startEntry(app, 'Light', { PPFD: '600' })
  await expect(app.field('Light hours')).toHaveValue('18')
  await app.press('Save')
  await expectLight(app, 'DLI 38.9 mol/m²/d, In range', GREEN)
})

for (const [medium, ph, verdict, colour] of [
  ['soil', '5.2', 'Too low', RED],
  ['coco', '5.2', 'Too low', RED],
  ['coco', '5.6', 'In range', GREEN],
]) {
  test(`6: pH ${ph} in ${medium} is "${verdict}"`, async ({ app }) => {
    await openPlant(app, {}, { medium })
    await log(app, 'Watering', { 'Amount per plant': '500', pH: ph })
    await expectLight(app, `pH ${ph}, ${verdict}`, colour)
  })
}

test('7: a humidity of 120 blocks the save', async ({ app }) => {
  await openPlant(app)
  await startEntry(app, 'Climate', { Temperature: '25', Humidity: '120' })
  await app.press('Save')
  await expect(app.text('Must be between 0 and 100 %.')).toBeVisible()

  await app.press('Close')
  await app.press('Discard')
  await app.tab('Diary')
  await expect(app.text('No entries yet')).toBeVisible()
})

test('8: the Care filter leaves the care entry, under its day', async ({
  app,
}) => {
  await openPlant(app)
  await log(app, 'Feeding', { Product: 'Bloom', Dosage: '2' })
  await log(app, 'Climate', { Temperature: '24', Humidity: '60' })
  await log(app, 'Care', { Note: 'Six leaves off' })
  const entries = app.find('button', /^(Feeding|Climate|Defoliation)/)
  await expect(entries).toHaveCount(3)

  await app.choose('Care')
  await expect(entries).toHaveText([/Defoliation.*Six leaves off/])
  await expect(app.find('heading', 'Day 69')).toBeVisible()
})

test('11: a grow is still there after a relaunch', async ({
  app,
  page,
  context,
}) => {
  await app.open()
  await app.press('I am 18 or older')
  await app.press('New grow')
  await app.fill({ Name: 'Spring tent' })
  await app.press('Save')
  await expect(app.find('heading', 'Spring tent')).toBeVisible()
  await page.close()

  const relaunched = await context.newPage()
  await relaunched.goto('/')
  await expect(
    relaunched.getByRole('button', { name: 'Spring tent' })
  ).toBeVisible()
})
