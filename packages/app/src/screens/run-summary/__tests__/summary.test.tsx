import { anEntry } from '@test/fixtures/records'
import { aSensor, finishedDiary, sensorLists } from '@test/fixtures/runs'
import { press } from '@test/screens/actions'
import { expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const now = '2026-08-01T12:00'

/** Each figure's texts, in order, by its label. */
function expectFigures(figures) {
  for (const [label, texts] of Object.entries(figures))
    expect(screen.getByLabelText(label)).toHaveTextContent(texts.join(''), {
      exact: false,
    })
}

test('a plant’s summary', async () => {
  const sensor = aSensor('a', 'tent', 'Canopy', [
    ['05-01T08', 24],
    ['05-01T09', 27],
  ])
  await openApp({
    now,
    url: '/summary/haze',
    diary: finishedDiary(sensorLists(sensor)),
  })
  expectFigures({
    'Dry weight': ['90 g'],
    'Grams per watt': ['0.60 g/W', 'This plant’s part'],
    'Planned harvest': ['Jun 14'],
    'Actual harvest': ['7 days earlier', 'Jun 7'],
    Flowering: ['63 days'],
    'Water given': ['3 entries', '2,700 ml'],
    Bloom: ['1 entry', '4.5 ml'],
    'Readings in range, EC': [
      '1 of 2',
      '50 %',
      'Seedling —',
      'Vegetative 100 %',
      'Flowering 0 %',
    ],
    'Sensor hours in range, Temperature': ['1 of 2', '50 %'],
    'Sensor hours in range, Humidity': ['—'],
  })
  expectShown(/hours that “Canopy” logged/)
})

test('a grow’s summary says what is missing', async () => {
  await openApp({ now, url: '/grow/tent', diary: finishedDiary() })
  await press('Run summary')
  expectFigures({
    'Dry weight': ['90 g', 'From 1 of 2 plants'],
    'Grams per watt': ['—', 'Needs every dry weight'],
    Flowering: ['63–76 days'],
    'Water given': ['4 entries · 1 without an amount', '2,700 ml'],
  })

  await press('Kush')
  expectFigures({
    'Dry weight': ['—'],
    'Water given': ['—'],
    Bloom: ['—'],
    'Readings in range, pH': ['—'],
  })
})

test.each([
  ['ml', '39.45 L'],
  ['l', '39.45 L'],
  ['gal', '10.42 gal'],
])('much water in %s has two decimals', async (volumeUnit, total) => {
  const diary = finishedDiary({
    settings: { volumeUnit },
    entries: [anEntry({ amountMl: 39_452 })],
  })
  await openApp({ now, url: '/summary/haze', diary })
  expectFigures({ 'Water given': [total] })
})
