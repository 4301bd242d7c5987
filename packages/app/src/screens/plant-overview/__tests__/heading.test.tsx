import { vpdOf } from '@fanleaf/shared/reading/formulas'
import { anEntry } from '@test/fixtures/records'
import { wateredTent } from '@test/fixtures/watered-tent'
import { press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const WINDOW = /At 25.0 °C in flowering, 53–55 % meets both targets/

const climate = (day, tempC, rhPct) =>
  anEntry({
    plantId: 'haze-1',
    type: 'climate',
    at: `${day}T08:00:00.000+02:00`,
    tempC,
    rhPct,
    vpdKpa: vpdOf(tempC, rhPct),
  })

test('Overview shows trends, and the arithmetic of a VPD that is off', async () => {
  const entries = [climate('2026-04-08', 25, 60), climate('2026-04-09', 25, 50)]
  await openApp({ diary: wateredTent({ entries }), url: '/plant/haze-1' })
  for (const text of [
    'Steady',
    'Down from 60, toward range',
    'Up from 1.27, away from range',
    WINDOW,
  ])
    expect(screen.getByText(text)).toBeOnTheScreen()
})

test('the form shows the arithmetic only while the typed VPD is off', async () => {
  await openApp({ diary: wateredTent() })
  await press('Climate: Spring tent')
  await type('Temperature', '25')
  await type('Humidity', '50')
  expect(screen.getByText(WINDOW)).toBeOnTheScreen()
  await type('Humidity', '53')
  expect(screen.queryByText(/both targets/)).toBeNull()
  await type('Temperature', '28')
  expect(screen.getByText(/no humidity meets both targets/)).toBeOnTheScreen()
})
