import { tentLog } from '@test/fixtures/sensor-file'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { dayAndNight } from '../day-night'
import { sensorLogs } from '../merge'
import { importRecords } from '../records'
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

it('keeps the 24 hours up to the last row', async () => {
  const { sensorImport } = await imported(
    march('13 10:30,10', '13 10:31,20', '14 10:30,24')
  )
  expect(sensorImport.recent).toMatchObject({
    temp: { mean: 22 },
    last: '2026-03-14T10:30:00.000-04:00',
  })
})

it('skips rows dated after now, so that they are never the latest', async () => {
  const { sensors, skipped } = await read(
    march('13 10:00,20', '20 10:00,30', '13 10:30,22', '13 10:31,30'),
    { now: '2026-03-13T10:30:00.000-04:00' }
  )
  expect(sensors[0].recent).toMatchObject({ rows: 2, temp: { mean: 21 } })
  expect(skipped).toMatchObject([{ reason: 'inFuture', count: 2 }])
  expect(skipped[0].examples).toContainEqual({
    line: 5,
    text: '2026-03-13 10:31',
  })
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
