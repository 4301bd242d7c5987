import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { expect, test } from './support/app'
import { settle } from './support/tour/guide'

test('a diary that shrinks while it is measured throws nothing', async ({
  app,
}) => {
  const entries = Array.from({ length: 90 }, (_, at) =>
    anEntry({
      note:
        at % 3 ? 'Plain water' : 'Bloom booster '.repeat(1 + (at % 7)).trim(),
    })
  )
  await app.open({
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()], entries }),
    url: '/plant/haze/diary',
  })
  const search = app.field('Search notes and products')
  for (let round = 0; round < 5; round++) {
    await search.pressSequentially('blzz')
    await search.clear()
    await expect(app.text('Plain water').first()).toBeAttached()
  }
})

test('Tab walks a long list in order, both ways and after a new row', async ({
  app,
  page,
}) => {
  const amounts = Array.from({ length: 24 }, (_, row) => 124 - row)
  const entries = amounts.map((amountMl, row) =>
    anEntry({ amountMl, at: `2026-03-10T08:${50 - row}:00.000+01:00` })
  )
  await app.open({
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()], entries }),
    url: '/plant/haze/diary',
  })
  const row = (amount) =>
    app.find('button', new RegExp(`^Watering · ${amount}`))
  const step = async (key, amount) => {
    await settle(page)
    await page.keyboard.press(key)
    await expect(row(amount)).toBeFocused()
  }
  await app.press('New entry')
  await app.fill({ 'Amount per plant': '125' })
  await app.press('Save')
  await row(125).waitFor()
  await app.find('radio', 'Care').focus()

  for (const amount of [125, ...amounts]) await step('Tab', amount)
  for (const amount of amounts.toReversed()) await step('Shift+Tab', amount + 1)
})

test.describe('a list in a tab that is left keeps its place, and draws no more rows', () => {
  const entries = Array.from({ length: 300 }, () => anEntry())
  const diary = aDiary({ grows: [aGrow()], plants: [aPlant()], entries })
  const divsIn = (page) => page.locator('div').count()
  const offsetsIn = (page) =>
    page
      .locator('div:visible')
      .evaluateAll((divs) => divs.map((div) => div.scrollTop).filter(Boolean))

  for (const [url, tab, other, row] of [
    ['/strains', 'Strains', 'Settings', /^THC/],
    ['/plant/haze/diary', 'Diary', 'Overview', /^Watering · /],
  ])
    test(tab, async ({ app, page }) => {
      await app.open({ diary, url })
      await app.text(row).first().hover()
      await page.mouse.wheel(0, 900)
      await expect.poll(() => offsetsIn(page)).toEqual([900])
      const before = await divsIn(page)

      await app.tab(other)
      await expect(app.text(row)).toHaveCount(0)
      await settle(page)
      await app.tab(tab)
      await expect.poll(() => offsetsIn(page)).toEqual([900])
      expect(await divsIn(page)).toBeLessThan(before + 500)
    })
})
