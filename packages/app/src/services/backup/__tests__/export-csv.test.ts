import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { exportCsv } from '@/services/backup/export-csv'
import { tentPhone } from './phone'

const same = (word) => word
const loud = (word) => word.toUpperCase()
const WORDS = { header: same, type: loud, phase: loud, careKind: loud }
const ENGLISH = { ...WORDS, separator: ',', decimalMark: '.' }
const GERMAN = { ...WORDS, separator: ';', decimalMark: ',' }

async function exported(fields, style, subject = aPlant()) {
  const phone = await tentPhone(fields)
  await phone.run(exportCsv(subject, style))
  const [{ name, bytes, text }] = phone.exchange.sent
  const { data, errors } = Papa.parse(text, {
    delimiter: style.separator,
    newline: '\r\n',
    header: true,
    skipEmptyLines: true,
  })
  expect(errors).toEqual([])
  return { name, bytes, rows: data }
}

test.each([
  [ENGLISH, '-2.5'],
  [GERMAN, '-2,5'],
])('negative numbers stay numbers, and notes text', async (style, minus) => {
  const risky = ['=1+1', '+49', '-5', minus, '@SUM(A1)', '=A1\n+B1', ' =1']
  const plain = ['Grün; "fett", 1-2\nZeilen']
  const entries = [...risky, ...plain].map((note, index) =>
    anEntry({ id: `n${index}`, type: 'climate', tempC: -2.5, rhPct: 0, note })
  )
  const { rows, bytes } = await exported({ entries }, style)

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
  expect(rows[0]).toMatchObject({
    'tempC (°C)': minus,
    'rhPct (%)': '0',
    ph: '',
  })
  expect(rows.map(({ note }) => note)).toEqual([
    ...risky.map((note) => `'${note}`),
    ...plain,
  ])
})

test('a feeding comes in the units shown, with a column for each product', async () => {
  const feeding = anEntry({
    type: 'feeding',
    at: '2026-03-20T23:30:00.000-10:00',
    amountMl: 1500,
    ec: 1.2,
    product: 'Grow',
    dosageMlPerL: 2,
    moreDoses: [{ product: '+CalMag', dosageMlPerL: 0.5 }],
  })
  const { rows } = await exported(
    { entries: [feeding], settings: { volumeUnit: 'l', ecUnit: 'ppm500' } },
    GERMAN,
    aPlant({ since: { vegetative: '2026-03-15' } })
  )
  expect(rows[0]).toMatchObject({
    date: '2026-03-20',
    time: '23:30',
    plant: 'Haze 1',
    day: '20',
    phase: 'VEGETATIVE',
    type: 'FEEDING',
    'amountMl (L)': '1,5',
    'ec (ppm)': '600',
    'product 1': 'Grow',
    'product 2': "'+CalMag",
    'dosage 2 (ml/L)': '0,5',
    'vpdKpa (kPa)': '',
  })
})

test('a grow lists its own plants’ entries, oldest first', async () => {
  const on = (day, plantId) =>
    anEntry({ plantId, at: `2026-03-${day}T08:00:00.000Z` })
  const { name, rows } = await exported(
    {
      grows: [aGrow(), aGrow({ id: 'other' })],
      plants: [
        aPlant(),
        aPlant({ id: 'kush', name: 'Kush' }),
        aPlant({ id: 'far', growId: 'other' }),
      ],
      entries: [on(13, 'haze'), on(12, 'kush'), on(11, 'haze'), on(10, 'far')],
    },
    ENGLISH,
    aGrow({ name: '../Frühling: Zelt #2' })
  )
  expect(name).toMatch(/^fanleaf-frühling-zelt-2-[\d-]{10}\.csv$/)
  expect(rows.map(({ plant }) => plant)).toEqual(['Haze 1', 'Kush', 'Haze 1'])
})
