import { FOUR, loggedToday, wateredTent } from '@test/fixtures/watered-tent'
import { press, setAppState, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const watered = (amounts, fields = {}) =>
  amounts.map((amountMl, index) => ({
    plantId: FOUR[index],
    type: 'watering',
    amountMl,
    ...fields,
  }))

test.each(['/', '/grow/tent'])('Repeat and Undo work from %s', async (url) => {
  const app = await openApp({ diary: wateredTent(), url })
  expect(screen.getAllByText(/Watered 3 days ago/)).not.toEqual([])

  await press('Repeat: Spring tent')
  await press('Save')
  expect(app.pathname()).toBe(url)
  expect(loggedToday(await app.stored())).toEqual(
    watered([1500, 1500, 1500, 1500])
  )
  expect(screen.getAllByText(/Watered today/)).not.toEqual([])

  await press('Undo')
  expect((await app.stored()).entries).toEqual(wateredTent().entries)
  expect(screen.queryByText(/Watered today/)).toBeNull()
})

test('an amount edited afterwards is repeated for that plant alone', async () => {
  const app = await openApp({
    diary: wateredTent(),
    url: '/entry/haze-2/last-haze-2',
  })
  await type('Amount per plant', '900')
  await press('Save')

  await press('Repeat: Spring tent')
  expect(screen.getByLabelText('Amount for Haze 2')).toHaveDisplayValue('900')
  await type('Amount for Haze 4', '1200')
  await press('Use last value: pH 6.2')
  await press('Save')
  expect(loggedToday(await app.stored())).toEqual(
    watered([1500, 900, 1500, 1200], { ph: 6.2 })
  )
})

test('a new watering starts empty, with the recent amount a tap away', async () => {
  const app = await openApp({ diary: wateredTent() })
  await press('Water: Spring tent')
  expect(screen.getByLabelText('Amount per plant')).toHaveDisplayValue('')
  await press('Use 1,500 ml')
  await press('Save')
  expect(loggedToday(await app.stored())).toEqual(
    watered([1500, 1500, 1500, 1500])
  )
})

test('the due card comes with the day, and follows the last watering', async () => {
  await openApp({
    diary: wateredTent({ grow: { waterEveryDays: 3 } }),
    now: '2026-04-09T23:00',
  })
  expect(screen.queryByText(/due for water/)).toBeNull()

  jest.setSystemTime(new Date('2026-04-10T07:00'))
  await setAppState('active')
  expect(
    screen.getByText('Spring tent · last 1,500 ml per plant')
  ).toBeOnTheScreen()
  await press('Repeat for all 4')
  await press('Save')
  expect(screen.queryByText(/due for water/)).toBeNull()

  await press('Undo')
  expect(screen.getByText('4 plants due for water')).toBeOnTheScreen()
})

test('the due card calls two plants both', async () => {
  const diary = wateredTent()
  for (const plant of diary.plants.slice(2)) plant.waterEveryDays = 2
  const app = await openApp({ diary })
  await press('Repeat for both')
  await press('Save')
  expect(loggedToday(await app.stored())).toHaveLength(2)
})

test('the due card repeats each mix for the due plants that had it', async () => {
  const diary = wateredTent({ grow: { waterEveryDays: 2 } })
  const bloom = { type: 'feeding', product: 'Bloom', dosageMlPerL: 2 }
  Object.assign(diary.entries[1], bloom)
  diary.plants[2].waterEveryDays = 5
  diary.entries.pop()
  const app = await openApp({ diary })
  expect(screen.getByText('3 plants due for water')).toBeOnTheScreen()

  for (const name of ['Haze 2', 'Haze 1']) {
    await press(`Repeat for ${name}`)
    await press('Save')
  }
  await press('Water Haze 4')
  await type('Amount per plant', '300')
  await press('Save')
  expect(loggedToday(await app.stored())).toEqual([
    { plantId: 'haze-1', type: 'watering', amountMl: 1500 },
    { plantId: 'haze-2', amountMl: 1500, ...bloom },
    { plantId: 'haze-4', type: 'watering', amountMl: 300 },
  ])
})
