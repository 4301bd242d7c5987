import { tentLog } from '@test/fixtures/sensor-file'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { dayAndNight } from '../day-night'
import { latestSensorMean } from '../latest'
import { sensorLogs } from '../merge'
import { importRecords } from '../records'
import { weeksInRange } from '../weeks'
import { csv, inZone, read } from './support'

inZone('America/New_York')

let count = 0
async function imported(text, name = 'Tent') {
  const preview = await read(text)
  return importRecords(preview, preview.sensors[0], {
    id: `import-${++count}`,
    growId: 'grow',
    name,
    now: new Date(count * 1000).toISOString(),
  })
}

/** Rows such as `13 10:00,25` in March 2026. */
const march = (...rows) =>
  csv('Time,Temp (°C),RH', ...rows.map((row) => `2026-03-${row}`))

const merged = (...records) =>
  sensorLogs(
    records.map(({ sensorImport }) => sensorImport),
    records.flatMap(({ sensorHours }) => sensorHours)
  )

describe('merging imports', () => {
  it('gives the whole export for any part of it imported as well', async () => {
    const [header, ...rows] = tentLog({ rows: 60, everyMinutes: 7 })
      .trim()
      .split('\n')
    const whole = await imported(csv(header, ...rows))
    await fc.assert(
      fc.asyncProperty(
        fc.nat(59),
        fc.integer({ min: 1, max: 60 }),
        async (from, length) => {
          const part = await imported(
            csv(header, ...rows.slice(from, from + length))
          )
          expect(merged(part, whole)).toEqual(merged(whole))
          expect(merged(whole, part)).toEqual(merged(whole))
        }
      )
    )
  })

  it('combines disjoint spans of an hour, and lets the fuller of two overlapping win', async () => {
    const [{ hours }] = merged(
      await imported(march('13 10:00,20', '13 10:10,20', '13 10:20,20')),
      await imported(march('13 10:20,30', '13 10:30,30')),
      await imported(march('13 10:50,24'))
    )
    expect(hours).toEqual([
      {
        at: '2026-03-13T10:00:00.000-04:00',
        first: '2026-03-13T10:00:00.000-04:00',
        last: '2026-03-13T10:50:00.000-04:00',
        rows: 4,
        temp: { count: 4, min: 20, mean: 21, max: 24 },
      },
    ])
  })

  it('never blends two sensors', async () => {
    expect(
      merged(
        await imported(march('13 10:00,20'), 'Floor'),
        await imported(march('13 10:30,26'), 'Canopy')
      )
    ).toMatchObject([
      { sensor: 'Canopy', hours: [{ temp: { mean: 26 } }] },
      { sensor: 'Floor', hours: [{ temp: { mean: 20 } }] },
    ])
  })
})

it('takes the last 24 hours of the import that reaches furthest', async () => {
  const imports = [
    await imported(march('13 10:30,10', '13 10:31,20', '14 10:30,24')),
    await imported(march('12 10:00,30,55'), 'Floor'),
  ].map(({ sensorImport }) => sensorImport)
  expect(latestSensorMean(imports, 'temp')).toEqual({
    sensor: 'Tent',
    value: 22,
    at: '2026-03-14T10:30:00.000-04:00',
  })
  expect(latestSensorMean(imports, 'rh')).toMatchObject({
    sensor: 'Floor',
    value: 55,
  })
  expect(latestSensorMean([], 'temp')).toBeUndefined()
})

it('counts the hours in range per week, each by the range of its day', async () => {
  const { sensorHours } = await imported(
    march(
      '01 23:00,25',
      '02 00:00,25',
      '08 22:00,25.04',
      '08 23:00,25.1',
      '09 00:00,27',
      '09 01:00,21'
    )
  )
  const rangeOn = (_, day) =>
    day < '2026-03-09' ? { min: 20, max: 25 } : { min: 22, max: 28 }
  expect(
    weeksInRange(sensorHours, '2026-03-02', rangeOn, STORED_UNITS)
  ).toEqual([
    { from: '2026-02-23', to: '2026-03-01', temp: { hours: 1, inRange: 1 } },
    { from: '2026-03-02', to: '2026-03-08', temp: { hours: 3, inRange: 2 } },
    { from: '2026-03-09', to: '2026-03-15', temp: { hours: 2, inRange: 1 } },
  ])
})

it('splits day from night across midnight, without the hour of a switch', async () => {
  const { sensorHours } = await imported(
    march(
      '13 19:00,18',
      '13 20:00,10',
      '13 20:45,40',
      '13 23:00,26',
      '14 08:00,29',
      '14 08:29,29',
      '14 09:00,20'
    )
  )
  expect(dayAndNight(sensorHours, 20 * 60 + 30, 12)).toEqual({
    day: { temp: { count: 3, min: 26, mean: 28, max: 29 } },
    night: { temp: { count: 2, min: 18, mean: 19, max: 20 } },
  })
  expect(dayAndNight(sensorHours, 0, 24).night).toEqual({})
})
