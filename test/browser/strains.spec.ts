import AxeBuilder from '@axe-core/playwright'
import { aDiary, aGrow } from '@test/fixtures/records'
import strains from '../../packages/app/assets/strains.json'
import { expect, test } from './support/app'

const cardsOf = (app) => app.find('button', / THC /)

test('10: search, a THC filter and favorites narrow the real catalogue', async ({
  app,
  page,
}) => {
  const expected = strains.filter(
    ({ name, aliases, thcPct }) =>
      /haze/i.test(`${name} ${aliases}`) && thcPct >= 20
  )
  await app.open({ diary: aDiary() })
  await app.tab('Strains')
  await app.field('Search strains').pressSequentially('haze')
  await app.press('THC')
  await app.press('THC ≥ 20')
  await expect(app.text(`${expected.length} strains`)).toBeVisible()
  const texts = await cardsOf(app).allTextContents()
  expect(texts.length).toBeGreaterThan(3)
  for (const text of texts) expect(text).toMatch(/haze.*THC ~[23]\d/i)

  await app.find('checkbox', 'Favorite: Amnesia Haze').click()
  await app.find('checkbox', 'Favorites only').click()
  await expect(cardsOf(app)).toHaveText([/^Amnesia Haze/])

  await page.reload()
  await app.find('checkbox', 'Favorites only').click()
  await expect(cardsOf(app)).toHaveText([/^Amnesia Haze/])
})

test('no script of the launch holds the catalogue', async ({ app, page }) => {
  const isLoaded = () =>
    page.evaluate(async (name) => {
      const scripts = performance
        .getEntriesByType('resource')
        .filter((entry) => entry.name.endsWith('.js'))
      const texts = await Promise.all(
        scripts.map(async (script) => (await fetch(script.name)).text())
      )
      return texts.some((text) => text.includes(name))
    }, strains.at(-1).name)

  await app.open({ diary: aDiary() })
  await expect(app.find('tab', 'Strains')).toBeVisible()
  expect(await isLoaded()).toBe(false)
  await app.tab('Strains')
  await expect(cardsOf(app).first()).toBeVisible()
  expect(await isLoaded()).toBe(true)
})

test('query and scroll position survive a detail, and typing returns to the top', async ({
  app,
  page,
}) => {
  const cardInMiddle = () =>
    page.evaluate(() =>
      [400, 420]
        .map(
          (y) =>
            document
              .elementFromPoint(100, y)
              .closest('button')
              ?.querySelector('[dir]').textContent
        )
        .find(Boolean)
    )
  await app.open({ diary: aDiary(), url: '/strains' })
  await app.fill({ 'Search strains': 'kush' })
  await expect(cardsOf(app).first()).toContainText('Kush')
  const atTop = await cardInMiddle()
  await page.mouse.move(100, 400)
  await page.mouse.wheel(0, 3000)
  await expect(app.find('button', atTop)).toHaveCount(0)
  await expect.poll(cardInMiddle).toBeTruthy()

  const card = app.find('button', await cardInMiddle())
  await card.hover()
  const before = await card.boundingBox()
  await card.click()
  await expect(app.text('Reported effects')).toBeVisible()
  await app.press('Back')
  await expect(app.field('Search strains')).toHaveValue('kush')
  await expect.poll(() => card.boundingBox()).toEqual(before)

  await app.field('Search strains').click()
  await page.keyboard.type(' mints', { delay: 60 })
  await expect(app.field('Search strains')).toHaveValue('kush mints')
  await expect(app.find('button', 'Kush Mints')).toBeInViewport()
})

test('the plant form takes a strain and stays filled in', async ({ app }) => {
  await app.open({
    diary: aDiary({ grows: [aGrow()] }),
    url: '/grow/tent/new-plant',
  })
  await app.fill({ Name: 'Back left' })
  await app.press('Choose a strain')
  await expect(app.field('Search strains')).toBeFocused()
  await app.fill({ 'Search strains': 'nothern lights' })
  await app.press('Northern Lights')
  await expect(app.field('Name')).toHaveValue('Back left')
  await expect(app.field('Expected flower days')).toHaveValue('50')
})

for (const url of ['/strains', '/strain/s3629', '/strain/new'])
  test(`${url} passes axe`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await app.open({ diary: aDiary(), url })
    await expect(app.text('Genetics')).toBeVisible()
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze()
    expect(violations).toEqual([])
  })

test('a list that shrinks while it is being measured raises no error', async ({
  app,
  page,
}) => {
  await app.open({ diary: aDiary(), url: '/strains' })
  await expect(cardsOf(app).first()).toBeVisible()
  await app.field('Search strains').focus()
  for (let delay = 0; delay < 40; delay += 2) {
    await page.keyboard.press('ControlOrMeta+a')
    await page.keyboard.type('sqq', { delay })
  }
  await expect(app.text('No strains match')).toBeVisible()
})
