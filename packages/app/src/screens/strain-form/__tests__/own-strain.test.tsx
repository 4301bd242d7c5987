import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { aFavorite, anOwnStrain, aStrainNote } from '@test/fixtures/strains'
import { control, press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const other = aPlant({ id: 'other', strainId: 'ak', strainName: 'AK-47' })
const diary = aDiary({
  grows: [aGrow()],
  plants: [aPlant({ strainId: 'own', strainName: 'Garden Cross' }), other],
  ownStrains: [anOwnStrain({ thcPct: 12 })],
  favorites: [aFavorite('own'), aFavorite('ak')],
  strainNotes: [aStrainNote('own', { rating: 4 })],
})

test('a strain that the search lacks can be added, and is then found', async () => {
  await openApp({ url: '/strains' })
  await type('Search strains', 'Balcony Queen')
  await press('Add “Balcony Queen” as your own')
  await type('THC', '85')
  await press('Save')
  expect(screen.getByText('Must be between 0 and 50 %.')).toBeOnTheScreen()
  await type('THC', '8,5')
  await press('Save')
  expect(screen.queryByText(/model-labelled/)).toBeNull()
  await press('Back')
  expect(
    control('Balcony Queen, Hybrid, THC 8.5 %, CBD —, Your own strain')
  ).toBeOnTheScreen()
})

test('an edit renames its plants, and an emptied field is gone', async () => {
  const app = await openApp({ diary, url: '/strain/own' })
  await press('Edit strain')
  await type('Name', 'Garden Cross F2')
  await type('THC', '')
  await press('Save')

  const { plants, ownStrains } = await app.stored()
  expect(plants).toMatchObject([
    { strainId: 'own', strainName: 'Garden Cross F2' },
    other,
  ])
  expect(ownStrains).toEqual([
    anOwnStrain({ name: 'Garden Cross F2', updatedAt: plants[0].updatedAt }),
  ])
})

test('deleting it leaves its plants their strain’s name', async () => {
  const app = await openApp({ diary, url: '/strain/own' })
  await press('Delete strain')
  await press('Delete')

  const stored = await app.stored()
  expect(stored).toMatchObject({
    ownStrains: [],
    strainNotes: [],
    favorites: [{ strainId: 'ak' }],
    plants: [{ strainName: 'Garden Cross' }, other],
  })
  expect(stored.plants[0]).not.toHaveProperty('strainId')
})
