import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { press, type, wait } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const expectTexts = (...texts) => {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen()
}

test('shows the record, where it comes from, and the grower’s plants', async () => {
  const plants = [
    aPlant({ strainId: 'silver' }),
    aPlant({ id: 'other', name: 'Other' }),
  ]
  const app = await openApp({
    diary: aDiary({ grows: [aGrow()], plants }),
    url: '/strain/silver',
  })
  expectTexts('~20 %', '~0.3 %', 'Rating (estimate)', '4.5/5', 'Uplifting')
  expectTexts('Sativa', 'Netherlands', 'Example Seeds', 'Not irradiated')
  expectTexts('about 70 days', /model-labelled.*not lab results.*not medical/)
  expect(screen.queryByText('Other')).toBeNull()
  await press(/^Haze 1/)
  expect(app.pathname()).toBe('/plant/haze')
  await press('More options')
  await press('About the strain')
  expect(app.pathname()).toBe('/strain/silver')
})

test('shows a dash for everything unknown', async () => {
  await openApp({ url: '/strain/berry' })
  expect(screen.getAllByText('—')).toHaveLength(8)
})

test('translates effects and origins', async () => {
  const diary = aDiary({ settings: { language: 'de' } })
  await openApp({ diary, url: '/strain/silver' })
  expectTexts('Niederlande', 'Kreativ')
})

test('a rating and a note are kept side by side, and can be taken back', async () => {
  const app = await openApp({ url: '/strain/silver' })
  const writeNote = async (opener, text) => {
    await press(opener)
    await type('Note', text)
    await press('Save')
  }
  await press(screen.getByRole('radio', { name: /^2 / }))
  await writeNote('Add a note', ' Stretches a lot ')
  expectTexts('2/5', 'Stretches a lot')
  expect(screen.queryByText('Rating (estimate)')).toBeNull()
  expect((await app.stored()).strainNotes).toMatchObject([
    { strainId: 'silver', rating: 2, note: 'Stretches a lot' },
  ])

  await press(screen.getByRole('radio', { name: /^2 / }))
  expectTexts('4.5/5', 'Stretches a lot')
  await writeNote('Your note', '')
  expect((await app.stored()).strainNotes).toEqual([])
})

test('an unknown strain is not found', async () => {
  await openApp({ url: '/strain/gone' })
  await wait(1000)
  expectTexts('Nothing here')
})
