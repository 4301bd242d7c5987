import { momentAt } from '@fanleaf/shared/calendar/moment'
import { sensorLogs } from '@fanleaf/shared/sensor/merge'
import { anEntry } from '@test/fixtures/records'
import { tentLog } from '@test/fixtures/sensor-file'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { control, press, settle, type } from '@test/screens/actions'
import { act, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { openImport, pick } from './support'

const from = '2026-04-08T00:00'
const canopy = () =>
  aSensorLog({ from, hours: 24, climateAt: () => ({ temp: 30, rh: 70 }) })
const gauge = (name) => within(screen.getByLabelText(name))

async function go(url) {
  await act(() => router.navigate(url))
  await settle()
}

test('a second export joins its sensor without a question, whatever its name', async () => {
  const app = await openImport()
  await pick(app, tentLog({ rows: 120, from }), 'first.csv')
  await type('Sensor name', 'Canopy')
  await press('Import')
  await pick(app, tentLog({ rows: 180, from }), 'second.csv')
  expect(control('Canopy')).toBeChecked()
  await press('Import')

  const { sensorImports, sensorHours } = await app.stored()
  expect(sensorLogs(sensorImports, sensorHours)).toMatchObject([
    { sensor: 'Canopy', hours: [{ rows: 60 }, { rows: 60 }, { rows: 60 }] },
  ])
})

test('another sensor stays apart, and out of the score until the grower says so', async () => {
  const app = await openImport(canopy())
  await pick(
    app,
    tentLog({ rows: 24, everyMinutes: 60, from: '2026-04-09T00:00' }),
    'Hall.csv'
  )
  await press('Import')
  expect(
    screen.getByRole('alert', { name: /Choose which sensor/ })
  ).toBeOnTheScreen()
  await press('New sensor')
  await type('Sensor name', 'canopy')
  expect(screen.getByText('This name is already in use.')).toBeOnTheScreen()
  await type('Sensor name', 'Hall')
  expect(control('Elsewhere')).toBeChecked()
  await press('Import')

  await go('/plant/haze')
  expect(gauge('Temperature').getByText('30.0 °C')).toBeOnTheScreen()

  await go('/grow/tent/import')
  await press(
    screen.getByRole('radio', { name: 'With the plants', checked: false })
  )
  await go('/plant/haze')
  expect(gauge('Temperature').getByText('23.3 °C')).toBeOnTheScreen()
  expect(
    gauge('Temperature').getByText('24-hour mean of Hall')
  ).toBeOnTheScreen()
})

test('Home and Overview take the newer reading of each metric, and say which', async () => {
  const { sensorImports, sensorHours } = canopy()
  const at = momentAt(new Date('2026-04-08T09:00'))
  const { rh, vpd, ...recent } = sensorImports[0].recent
  await openImport({
    url: '/',
    sensorImports: [{ ...sensorImports[0], recent }],
    sensorHours,
    entries: [
      anEntry({ type: 'climate', at, tempC: 22, rhPct: 72, vpdKpa: 0.74 }),
    ],
  })
  await press(/^Haze 1.*Score 67, amber, Temperature too high · Sensor: Canopy/)
  expect(
    gauge('Temperature').getByText('24-hour mean of Canopy')
  ).toBeOnTheScreen()
  expect(gauge('Humidity').getByText('72 %')).toBeOnTheScreen()
  expect(gauge('Humidity').getByText('Typed in')).toBeOnTheScreen()
})

test('an import can be removed', async () => {
  const app = await openImport(canopy())
  await press(/^Remove Canopy_export.csv/)
  expect(screen.getByText(/^1,440 rows from/)).toBeOnTheScreen()
  await press('Delete')
  expect(screen.getByText('See the nights that nobody logs')).toBeOnTheScreen()
  expect(await app.stored()).toMatchObject({
    sensorImports: [],
    sensorHours: [],
  })
})

test('deleting a grow takes its summaries, and says so', async () => {
  const app = await openImport({ url: '/grow/tent', ...canopy() })
  await press('More options')
  await press('Delete grow')
  expect(screen.getByText(/1 sensor import/)).toBeOnTheScreen()
  await press('Delete')
  expect(await app.stored()).toMatchObject({
    sensorImports: [],
    sensorHours: [],
  })
})
