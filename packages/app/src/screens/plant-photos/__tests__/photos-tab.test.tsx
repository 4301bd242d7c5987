import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { control, press } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen, within } from '@testing-library/react-native'

const photos = [20, 3, 10].map((day) =>
  aPhoto(`day-${day}`, {
    at: `2026-03-${String(day).padStart(2, '0')}T18:00:00.000+01:00`,
  })
)

const openTab = (files = filesOf(photos), plant = aPlant()) =>
  openApp({
    diary: aDiary({
      grows: [aGrow()],
      plants: [plant],
      entries: [...photos, anEntry()],
    }),
    files,
    url: '/plant/haze/photos',
  })

const heading = (name) => screen.getByRole('heading', { name })

test('the grid runs from the first photo on, and marks a missing file', async () => {
  await openTab(filesOf(photos.slice(1)))
  expect(
    screen.getAllByText(/^Day \d+$/).map((label) => label.props.children)
  ).toEqual(['Day 3', 'Day 10', 'Day 20'])
  expect(screen.getAllByText('Photo missing')).toHaveLength(1)
})

test('two selected photos open side by side, the earlier on the left', async () => {
  await openTab()
  await press('Compare')
  await press(/Day 20/)
  await press(/Day 3/)
  expect(screen.getByText('17 days apart')).toBeOnTheScreen()

  const left = within(screen.getByLabelText('Left photo'))
  expect(left.getByRole('radio', { name: /Day 3/ })).toBeChecked()
  await press(left.getByRole('radio', { name: /Day 10/ }))
  expect(screen.getByText('10 days apart')).toBeOnTheScreen()
})

test('the viewer steps through the photos, and on past a deleted one', async () => {
  await openTab()
  await press(/Day 3/)
  expect(control('Previous photo')).toBeDisabled()
  await press('Next photo')
  expect(heading('Day 10')).toBeOnTheScreen()

  await press('Edit entry')
  await press('Delete entry')
  await press('Delete')
  expect(heading('Day 20')).toBeOnTheScreen()
  expect(screen.getByText('2 of 2')).toBeOnTheScreen()
})

test('a harvested plant’s photos can be viewed but not changed', async () => {
  const since = {
    vegetative: '2026-03-10',
    flowering: '2026-03-20',
    harvested: '2026-04-05',
  }
  await openTab(undefined, aPlant({ since }))
  expect(screen.queryByLabelText('New entry')).toBeNull()
  await press(/Day 10/)
  expect(heading('Day 10')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Edit entry')).toBeNull()
})
