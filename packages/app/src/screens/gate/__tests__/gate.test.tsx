import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import { press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'

test('an adult passes the gate and creates a first grow', async () => {
  const app = await openApp({ diary: EMPTY_DIARY })
  await press('I am 18 or older')
  await press('Create your first grow')
  await type('Name', 'Cellar')
  await pickDate('Start date', '2026-03-01')
  await press('Save')

  expect(screen.getByText('No plants yet')).toBeOnTheScreen()
  const { settings, grows } = await app.stored()
  expect(settings.ageConfirmedAt).toMatch(/^2026-04-10T12:00/)
  expect(grows).toMatchObject([{ name: 'Cellar', startDate: '2026-03-01' }])
})
