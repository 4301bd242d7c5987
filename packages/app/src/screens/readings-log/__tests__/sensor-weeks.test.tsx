import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { press } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'

// A Sunday and a Monday: 18 °C until 06:00, then 24 °C.
const days = { from: '2026-05-03T00:00', hours: 48 }
const canopy = aSensorLog({
  ...days,
  climateAt: (hour) => ({ temp: hour % 24 < 6 ? 18 : 24, rh: 70 }),
})

const openLog = (...logs) =>
  openApp({
    url: '/grow/tent/readings',
    now: '2026-05-06T12:00',
    diary: aDiary({
      grows: [aGrow()],
      plants: [aPlant()],
      sensorImports: logs.flatMap((log) => log.sensorImports),
      sensorHours: logs.flatMap((log) => log.sensorHours),
    }),
  })

const shares = () =>
  screen.queryAllByLabelText('Temperature: 18 of 24 hours in range')

test('each week shows its hours in range, and day and night once the lamp time is known', async () => {
  const app = await openLog(canopy)
  expect(shares()).toHaveLength(1)
  expect(screen.getByText('75 % in range')).toBeOnTheScreen()
  expect(screen.getByText(/^22.5\s°C/)).toBeOnTheScreen()
  expect(screen.queryByText('Night')).toBeNull()

  await press('Set lights-on time')
  await pickDate('Lights on at', '2026-05-06T06:00')
  await press('Save')
  expect(screen.getByText('Day').parent).toHaveTextContent(/24.0\s°C/)
  expect(screen.getByText('Night').parent).toHaveTextContent(/18.0\s°C/)
  expect((await app.stored()).grows[0].lightsOnMinute).toBe(360)

  await press('Earlier weeks')
  expect(shares()).toHaveLength(2)
})

test('a sensor that hangs elsewhere has its own weeks, without targets', async () => {
  const climateAt = () => ({ temp: 12, rh: 80 })
  await openLog(
    aSensorLog({ ...days, climateAt, sensor: 'Hall', isElsewhere: true }),
    canopy
  )
  expect(shares()).toHaveLength(1)
  await press('Hall')
  expect(screen.getByText(/^12.0\s°C/)).toBeOnTheScreen()
  expect(screen.queryByText(/in range/)).toBeNull()
})
