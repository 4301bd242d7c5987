import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { finishedDiary } from '@test/fixtures/runs'
import { press, type } from '@test/screens/actions'
import { expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'

test('an ended plant has no harvest, score or phase change until it resumes', async () => {
  const app = await openApp({
    now: '2026-07-01T12:00',
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()] }),
  })
  const expectNoOutlook = () => {
    expectShown('Ended Apr 12 · Male')
    expect(screen.queryAllByText(/harvest|Overdue|Score/i)).toEqual([])
    expect(
      screen.queryAllByLabelText(/harvest|Change phase|New entry/i)
    ).toEqual([])
  }
  await press(/^Haze 1/)
  await press('More options')
  await press('End early')
  await press('Save')
  expectShown('Choose one.')

  await press('Male')
  await pickDate('Date', '2026-04-12')
  await type('Note', 'Pollen sacs')
  await press('Save')
  expectNoOutlook()
  await press('Back')
  expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen()
  await press('Spring tent')
  expectNoOutlook()

  await press(/^Haze 1/)
  await press('Resume growing')
  await press('Resume')
  expectShown('Harvest Jun 14 · Overdue 17 days')
  expect((await app.stored()).plants[0]).not.toHaveProperty('ended')
})

test('a harvested plant can’t be ended, by link either', async () => {
  const app = await openApp({ url: '/end-plant/haze', diary: finishedDiary() })
  expect(app.pathname()).toBe('/plant/haze')
})
