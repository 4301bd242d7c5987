import { anEntry } from '@test/fixtures/records'
import { wateredTent } from '@test/fixtures/watered-tent'
import { expect, test } from './support/app'

const TENT = { now: '2026-04-10T10:00:00+02:00', diary: wateredTent() }
const WHOLLY = { ratio: 1 }

test.use({ viewport: { width: 320, height: 568 } })

test('the gate shows both answers without scrolling', async ({ app }) => {
  await app.open()
  for (const answer of ['I am 18 or older', 'I am under 18'])
    await expect(app.find('button', answer)).toBeInViewport(WHOLLY)
})

test('a unit with no room beside its value stays whole', async ({ app }) => {
  const light = { type: 'light', ppfd: 2500, lightHours: 12, dli: 108 }
  const entries = [anEntry({ plantId: 'haze-1', ...light })]
  await app.open({
    ...TENT,
    diary: wateredTent({ entries }),
    url: '/plant/haze-1',
  })
  const lines = await app.text('mol/m²/d').evaluate(({ firstChild }) => {
    const unit = new Range()
    unit.selectNodeContents(firstChild)
    unit.setStart(firstChild, 1)
    return unit.getClientRects().length
  })
  expect(lines).toBe(1)
})

test.describe('Save brings into view the error of', () => {
  test('a date', async ({ app }) => {
    await app.open(TENT)
    await app.press('Repeat: Spring tent')
    await app.fill({ 'Date and time': '2026-05-01T10:00' })
    await app.choose('Watering')
    await expect(app.field('Date and time')).not.toBeInViewport()
    await app.press('Save')
    await expect(app.field('Date and time')).toBeFocused()
    await expect(app.text(/in the future/)).toBeInViewport(WHOLLY)
  })

  test('a choice', async ({ app }) => {
    await app.open(TENT)
    await app.press('Repeat: Spring tent')
    await app.find('checkbox', 'All plants').click()
    await app.field('Note').click()
    await app.press('Save')
    await expect(app.find('checkbox', 'All plants')).toBeFocused()
    await expect(app.text(/at least one plant/)).toBeInViewport(WHOLLY)
  })

  test('a target under another phase', async ({ app, page }) => {
    await app.open({ ...TENT, url: '/targets' })
    await page.getByRole('textbox').last().fill('999')
    await app.tab('Flowering')
    await app.press('Save')
    await expect(app.text(/^Must be between/)).toBeInViewport(WHOLLY)
  })
})

/** The controls that lie under the toast with this text, even in part. */
const coveredBy = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([role=status])'))
    .evaluate((words) => {
      const toast = words.closest('[style*=box-shadow]')
      const over = toast.getBoundingClientRect()
      return [...document.querySelectorAll('[tabindex="0"][aria-label]')]
        .filter((control) => {
          const { left, right, top, bottom } = control.getBoundingClientRect()
          return (
            !toast.contains(control) &&
            control.checkVisibility({ visibilityProperty: true }) &&
            Math.max(left, over.left) < Math.min(right, over.right) &&
            Math.max(top, over.top) < Math.min(bottom, over.bottom)
          )
        })
        .map((control) => control.ariaLabel)
    })

for (const width of [320, 360, 820])
  test.describe(`at ${width} px in German`, () => {
    test.use({ viewport: { width, height: 640 }, locale: 'de-DE' })

    test('a toast covers no control', async ({ app, page }) => {
      await app.open({ ...TENT, url: '/grow/tent' })
      await app.press('Wiederholen: Spring tent')
      await app.press('Speichern')
      expect(await coveredBy(page, '4 Einträge gespeichert')).toEqual([])
      await app.press('Rückgängig')
      await expect.poll(() => coveredBy(page, 'Rückgängig gemacht')).toEqual([])

      await app.press(/^Haze 1/)
      // The grow has a menu too, and stays in front while the plant's tabs load.
      await expect(app.find('tab', 'Tagebuch')).toBeVisible()
      await app.press('Weitere Optionen')
      await app.press('Pflanze bearbeiten')
      await app.press('Speichern')
      await expect
        .poll(() => coveredBy(page, 'Pflanze gespeichert'))
        .toEqual([])
    })
  })
