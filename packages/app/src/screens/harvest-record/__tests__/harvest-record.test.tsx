import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { SINCE } from '@test/fixtures/runs'
import { press, type } from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'

const { harvested: _, ...FLOWERING } = SINCE
const open = (plant, now) =>
  openApp({
    url: '/plant/haze',
    now,
    diary: aDiary({ grows: [aGrow()], plants: [aPlant(plant)] }),
  })

test('harvesting offers a record, which refuses a dry weight above the wet one', async () => {
  const app = await open({ since: FLOWERING }, '2026-06-12T12:00')
  await press('Change phase')
  await pickDate('Date', '2026-06-07')
  await press('Save')
  await press('Start record')

  await type('Wet weight', '300')
  await type('Dry weight', '301')
  await press('Save')
  expectShown('The dry weight can’t be above the wet weight.')

  await type('Dry weight', '')
  await press(/^4 /)
  await press('Save')
  expectShown('Drying, day 6')
  expect(screen.queryByLabelText('New entry')).toBeNull()
  const [plant] = (await app.stored()).plants
  expect(plant.harvest).toEqual({
    wetG: 300,
    dryingFrom: '2026-06-07',
    rating: 4,
  })
})

test('the record outlives a step back and a second harvest', async () => {
  const harvest = {
    dryingFrom: '2026-06-07',
    curingFrom: '2026-06-17',
    dryG: 80,
  }
  const app = await open({ since: SINCE, harvest }, '2026-07-01T12:00')
  await press('Change phase')
  await press('Save')
  expectShown(/counts in no yield/)
  expectAbsent('Curing, week 3')

  await press('Change phase')
  await press('Save')
  expectShown('Curing, week 3')
  expect((await app.stored()).plants).toMatchObject([
    { harvestedAt: '2026-06-07', harvest },
  ])
})
