import {
  aChartedDiary,
  aClimate,
  FIVE_READINGS,
  NOW,
  withSensors,
} from '@test/fixtures/chart-diary'
import { anEntry } from '@test/fixtures/records'
import { control, press, settle, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { fireEvent, screen } from '@testing-library/react-native'

const chart = () =>
  screen.getByRole('adjustable', { name: /^Temperature chart/ })

async function openCharts(parts = {}) {
  const diary = aChartedDiary(parts)
  const app = await openApp({ diary, now: NOW, url: '/plant/haze/charts' })
  for (const plot of screen.queryAllByRole('adjustable'))
    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 326 } } })
  return app
}

async function perform(actionName) {
  await fireEvent(chart(), 'accessibilityAction', {
    nativeEvent: { actionName },
  })
  await settle()
}

test('one reading is not enough, even with its runoff', async () => {
  await openCharts({
    entries: [aClimate('2026-04-01', 24), anEntry({ ph: 6.2, runoffPh: 6 })],
  })
  expect(screen.getAllByText('Not enough readings yet')).toHaveLength(6)
})

test('the figures follow the range, in the units shown', async () => {
  await openCharts({ settings: { tempUnit: 'F' } })
  expect(chart()).toHaveAccessibleName(
    'Temperature chart, Min 70.9 °F, Mean 76.3 °F, Max 80.6 °F, In range 60 %'
  )
  await press('2 weeks')
  expect(chart()).toHaveAccessibleName(/Mean 75.9 °F.*In range 33 %$/)
})

test('a screen reader steps to a point and edits its entry, and the chart follows', async () => {
  const app = await openCharts()
  await perform('decrement')
  await perform('decrement')
  expect(chart()).toHaveAccessibilityValue({
    text: /^21.6\s°C, A little low, .*30.*Day 30$/,
  })
  expect(control(/^Open entry, 21.6 °C/)).toBeOnTheScreen()

  await perform('activate')
  expect(app.pathname()).toBe(`/entry/haze/${FIVE_READINGS[2].id}`)
  await type('Temperature', '22.5')
  await press('Save')
  expect(chart()).toHaveAccessibleName(/Min 22.5 °C.*In range 80 %$/)
})

test('runoff and each sensor are named, with figures of their own', async () => {
  await openCharts({
    entries: [
      anEntry({ ph: 6.2, runoffPh: 5.4 }),
      anEntry({ ph: 6.4, runoffPh: 5.6 }),
    ],
    ...withSensors(
      {
        sensor: 'Top',
        temps: { '2026-04-01T03': [22, 23, 24], '2026-04-01T04': [24, 25, 29] },
      },
      { sensor: 'Floor', temps: { '2026-04-01T03': [15, 16, 17] } }
    ),
  })
  for (const figures of [
    'Input, Min 6.2, Mean 6.3, Max 6.4, In range 100 %',
    'Runoff, Min 5.4, Mean 5.5, Max 5.6',
    'Top, Min 22.0 °C, Mean 24.0 °C, Max 29.0 °C, In range 100 %',
    'Floor, Min 15.0 °C, Mean 16.0 °C, Max 17.0 °C, In range 0 %',
  ])
    expect(screen.getByLabelText(figures)).toBeOnTheScreen()
})
