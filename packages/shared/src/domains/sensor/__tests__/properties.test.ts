import { tentLog } from '@test/fixtures/sensor-file'
import { format } from 'date-fns/format'
import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, it } from 'vitest'
import { asStored } from '../../diary/stored-form'
import { importRecords } from '../records'
import { inZone, read } from './support'

inZone('UTC')

function expectStorable(preview) {
  for (const sensor of preview.sensors) {
    const { sensorImport, sensorHours } = importRecords(preview, sensor, {
      id: 'i',
      growId: 'g',
      name: sensor.name,
      now: '2026-05-01T00:00:00Z',
    })
    asStored('sensorImports', [sensorImport])
    asStored('sensorHours', sensorHours)
    expect(sensorHours.reduce((sum, { rows }) => sum + rows, 0)).toBe(
      sensorImport.rows
    )
    expect(new Set(sensorHours.map(({ at }) => at)).size).toBe(
      sensorHours.length
    )
  }
}

const readings = fc.array(
  fc.record({
    minute: fc.nat(60 * 24 * 40),
    tenthsC: fc.integer({ min: -100, max: 450 }),
    tenthsRh: fc.integer({ min: 11, max: 1000 }),
  }),
  { minLength: 1, maxLength: 30 }
)

const forms = fc.record({
  names: fc.constantFrom(
    ['Time', 'Temperature', 'Humidity', 'Dew point'],
    ['Zeit', 'Temperatur', 'Luftfeuchte', 'Bodentemperatur'],
    ['Fecha', 'Temperatura', 'Humedad', 'Humedad absoluta'],
    ['Date', 'Temp', 'RH', 'Soil Temp']
  ),
  unit: fc.constantFrom(' (°C)', '_Celsius', '℃', ' (F)', '_Fahrenheit', '(℉)'),
  dates: fc.constantFrom(
    'yyyy-MM-dd HH:mm:ss',
    'dd.MM.yyyy HH:mm',
    'M/d/yy h:mm a',
    'd/M/yyyy H:mm',
    'MMM d, yyyy HH:mm',
    'd MMMM yyyy HH:mm'
  ),
  order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  above: fc.constantFrom([], [['Tent log'], []], [['Exported', '2026-06-01']]),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  decimal: fc.constantFrom('.', ','),
  quotes: fc.boolean(),
  capitals: fc.boolean(),
})

const dateOf = (minute) => new Date(2026, 2, 13, 0, minute)

function written(rows, form) {
  const number = (value) => value.toFixed(2).replace('.', form.decimal)
  const [factor, offset] = /F|℉/.test(form.unit) ? [0.18, 32] : [0.1, 0]
  const table = [
    form.names.map((name, index) => (index === 1 ? name + form.unit : name)),
    ...rows.map(({ minute, tenthsC, tenthsRh }) => [
      format(dateOf(minute), form.dates),
      number(tenthsC * factor + offset),
      number(tenthsRh / 10),
      number(12.5),
    ]),
  ].map((row) => form.order.map((index) => row[index]))
  const text = Papa.unparse([...form.above, ...table], form)
  return form.capitals ? text.toUpperCase() : text
}

it('reads back random readings written in random forms', () =>
  fc.assert(
    fc.asyncProperty(readings, forms, async ([head, ...others], form) => {
      // A row on the 13th shows the order of day and month.
      const rows = [...others, { ...head, minute: 0 }]
      const preview = await read(written(rows, form))
      const [{ total }] = preview.sensors
      expect(preview.sensors).toHaveLength(1)
      expect(preview.skipped).toEqual([])
      for (const [metric, key] of [
        ['temp', 'tenthsC'],
        ['rh', 'tenthsRh'],
      ]) {
        const values = rows.map((row) => row[key] / 10)
        expect(total[metric]).toEqual({
          count: rows.length,
          min: Math.min(...values),
          mean: expect.closeTo(values.reduce((a, b) => a + b) / rows.length, 3),
          max: Math.max(...values),
        })
      }
      const last = dateOf(Math.max(...rows.map(({ minute }) => minute)))
      expect([total.first, total.last]).toEqual([
        dateOf(0).toISOString(),
        last.toISOString(),
      ])
      expectStorable(preview)
    }),
    { numRuns: 300 }
  ))

const damage = fc.array(
  fc.record({
    at: fc.nat(700),
    remove: fc.nat(12),
    insert: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc
        .constantFrom('"', ',', ';', '\n', '\r', '-', '9', 'Z', '1e999', '/')
        .map((text) => Buffer.from(text))
    ),
  }),
  { maxLength: 10 }
)

it('gives a storable preview, a question or a refusal for any damage', () =>
  fc.assert(
    fc.asyncProperty(damage, async (edits) => {
      const bytes = [...Buffer.from(tentLog({ rows: 20, everyMinutes: 25 }))]
      for (const { at, remove, insert } of edits)
        bytes.splice(at, remove, ...insert)
      const outcome = await read(Uint8Array.from(bytes))
      if (outcome._tag === 'SensorPreview') expectStorable(outcome)
      else
        expect(outcome.refusal ?? outcome.questions[0]).toHaveProperty('code')
    }),
    { numRuns: 500 }
  ))
