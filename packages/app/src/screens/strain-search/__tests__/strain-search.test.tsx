import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { control, press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const cards = () =>
  screen
    .queryAllByRole('button', { name: /, THC / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0])

test('the catalogue loads with the tab, and only once', async () => {
  const plants = [
    aPlant({ strainId: 'silver', strainName: 'Super Silver Haze' }),
  ]
  const app = await openApp({
    diary: aDiary({ grows: [aGrow()], plants }),
    url: '/grow/tent',
  })
  expect(screen.getByText('Super Silver Haze')).toBeOnTheScreen()
  await press('Back')
  expect(app.catalogue.loads()).toBe(0)

  await press('Strains')
  await press('Favorite: AK-47')
  await press(/^AK-47, Hybrid, THC ~18 %, CBD —/)
  expect(app.pathname()).toBe('/strain/ak')
  expect(app.catalogue.loads()).toBe(1)
})

test('search, a THC range and favorites narrow the list in turn', async () => {
  await openApp({ url: '/strains' })
  await type('Search strains', 'haze')
  await press('THC')
  await press('THC ≥ 20')
  expect(cards().sort()).toEqual(['Amnesia Haze', 'Super Silver Haze'])
  expect(screen.getByText('2 strains')).toBeOnTheScreen()

  await press('Favorite: Amnesia Haze')
  await press('Favorites only')
  expect(cards()).toEqual(['Amnesia Haze'])

  await press('Genetics')
  await press('Indica')
  expect(screen.getByText('No strains match')).toBeOnTheScreen()
  await press('Clear filters')
  expect(screen.getByText('4 strains')).toBeOnTheScreen()
})

test('a typed range is checked before it applies', async () => {
  await openApp({ url: '/strains' })
  await press('CBD')
  await type('Minimum', '0,2')
  await type('Maximum', '0.1')
  await press('Apply')
  expect(screen.getByText(/minimum must be below/)).toBeOnTheScreen()
  await type('Maximum', '1')
  await press('Apply')
  expect(control('CBD 0.2–1')).toBeOnTheScreen()
  expect(cards()).toEqual(['Super Silver Haze'])
})

test('near misses say that they are', async () => {
  await openApp({ url: '/strains' })
  await type('Search strains', 'nothern lights')
  expect(cards()).toEqual(['Northern Lights'])
  expect(screen.getByText('1 similar name')).toBeOnTheScreen()
})

test('a failed load can be tried again, and a failed favorite shows', async () => {
  const app = await openApp()
  app.catalogue.failNextLoad()
  await press('Strains')
  await press('Try again')
  app.repository.failNextWrite()
  await press('Favorite: AK-47')
  expect(screen.getByText('Could not save')).toBeOnTheScreen()
  expect(control('Favorite: AK-47')).not.toBeChecked()
})
