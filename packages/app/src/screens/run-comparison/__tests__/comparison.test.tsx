import { filesOf } from '@test/fixtures/photos'
import { aPlant } from '@test/fixtures/records'
import { entryOn, finishedDiary } from '@test/fixtures/runs'
import { press, type } from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const now = '2026-08-01T12:00'
const photosOn = (plantId, ...days) =>
  days.map((day) =>
    entryOn(day, 'photo', { plantId, photoUri: `${plantId}-${day}.jpg` })
  )

test('each plant shows its photo nearest to the chosen day', async () => {
  const entries = [
    ...photosOn('haze', '03-10', '04-14', '06-01'),
    ...photosOn('kush', '03-16', '04-14', '04-18'),
  ]
  await openApp({
    now,
    url: '/compare/haze/kush',
    diary: finishedDiary({ entries }),
    files: filesOf(entries),
  })
  await press('Photos')
  expectShown('Day 99', 'Haze 1 · Day 93', 'Kush · Day 45')

  await press('Earlier day')
  await press('Earlier day')
  expectShown('Day 45', 'Haze 1 · Day 45', 'Kush · Day 45')

  await press('Flowering day')
  for (let step = 0; step < 3; step++) await press('Earlier day')
  expectShown(
    'Flowering day 10',
    'Haze 1 · Flowering day 10',
    'Kush · Flowering day 10'
  )
})

test('a running plant is found among many, and compared by grow day', async () => {
  const others = Array.from({ length: 8 }, (_, at) =>
    aPlant({ id: `seed-${at}`, name: `Seed ${at}` })
  )
  const plants = [...finishedDiary().plants, ...others]
  await openApp({ now, url: '/compare/haze', diary: finishedDiary({ plants }) })
  await type('Search by plant, strain or grow', 'spring 7')
  expectAbsent('Kush', 'Seed 1')
  await press('Seed 7')
  expect(
    screen.getByLabelText('Dry weight, Haze 1: 90 g, Seed 7: —')
  ).toBeOnTheScreen()
  expectShown('so far', 'now expected Jun 14')

  await press('Photos')
  expectShown(/Seed 7 has no flowering date/, 'No photos of Haze 1')
})

test('a plant is found whichever accents and apostrophe are typed', async () => {
  const named = (name, at) => aPlant({ id: `seed-${at}`, name })
  const others = ["Jack's Grüne", ...'ABCDEFG'].map(named)
  const plants = [...finishedDiary().plants, ...others]
  await openApp({ now, url: '/compare/haze', diary: finishedDiary({ plants }) })
  await type('Search by plant, strain or grow', 'jack’s grune')
  expectShown("Jack's Grüne")
  expectAbsent('Kush')
})
