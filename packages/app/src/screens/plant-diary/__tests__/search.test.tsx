import { anEntry } from '@test/fixtures/records'
import { wateredTent } from '@test/fixtures/watered-tent'
import { press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

test('the diary is searched by product or note, within the filter', async () => {
  const feeding = anEntry({
    plantId: 'haze-1',
    type: 'feeding',
    product: 'Bloom',
    dosageMlPerL: 2,
  })
  await openApp({
    diary: wateredTent({ entries: [feeding] }),
    url: '/plant/haze-1/diary',
  })
  await type('Search notes and products', 'bloo')
  expect(screen.getByText(/Bloom/)).toBeOnTheScreen()
  expect(screen.queryByText('Pots were light')).toBeNull()

  await type('Search notes and products', 'light pots')
  expect(screen.getByText('Pots were light')).toBeOnTheScreen()
  expect(screen.queryByText(/Bloom/)).toBeNull()

  await press('Care')
  expect(screen.getByText('No entries match')).toBeOnTheScreen()
})
