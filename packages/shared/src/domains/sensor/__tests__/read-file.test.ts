import { sensorFile, tentLog } from '@test/fixtures/sensor-file'
import { describe, expect, it } from 'vitest'
import { readSensorFile } from '../read-file'
import { brief, csv, read } from './support'

describe('a preview', () => {
  it('lists what was skipped, by line', async () => {
    const preview = await read(
      csv(
        'Time,Temp (°C),RH,Note',
        '2026-03-13 10:00,25,50,"two',
        'lines"',
        '',
        '2026-02-30 10:01,25,50',
        '2026-03-13 10:02,-,',
        '2026-03-13 10:03,#REF!,60',
        '2026-03-13 10:04,-99.9,70',
        '2026-03-13 10:05,24,5,52,5'
      )
    )
    expect(
      preview.skipped.map(({ reason, examples }) => [reason, examples[0].line])
    ).toEqual([
      ['unreadableTime', 5],
      ['noReading', 6],
      ['unreadableValue', 7],
      ['extraCells', 9],
      ['impossibleValue', 8],
    ])
    expect(brief(preview).sensors).toEqual([
      { rows: 3, meanTempC: 25, meanRhPct: 60 },
    ])
  })

  it.each(['\n', '\r\n', '\r'])(
    'counts lines across slices with %j, and loses one row to a stray quote',
    async (end) => {
      const lines = tentLog({ rows: 4000 }).split('\n')
      lines[3900] = `"${lines[3900]}`
      // Each padding moves the slice's edge to another place in a line.
      for (
        let padding = 0;
        padding < 37;
        padding += end.length === 2 ? 1 : 12
      ) {
        const preview = await read(' '.repeat(padding) + lines.join(end))
        expect(preview.sensors[0].total.rows).toBe(3999)
        expect(preview.skipped).toMatchObject([
          { count: 1, examples: [{ line: 3901 }] },
        ])
      }
    }
  )

  it('skips a time that goes on for pages', async () => {
    const endless = `2026-03-13 10:00${' '.repeat(30_000)}x,25`
    const preview = await read(csv('Time,Temp', '2026-03-13 09:00,25', endless))
    expect(preview.skipped).toMatchObject([{ reason: 'unreadableTime' }])
  })

  it('takes reassigned columns, also without a header', async () => {
    const text = csv('2026-03-13 10:00;50;24,5', '2026-03-13 10:01;52;25,5')
    expect(
      (await read(text)).refusal.columns.map(({ role, example }) => [
        role,
        example,
      ])
    ).toEqual([
      ['time', '2026-03-13 10:00'],
      ['ignored', '50'],
      ['ignored', '24,5'],
    ])
    expect(
      brief(await read(text, { roles: { 1: 'rh', 2: 'temp' } })).sensors
    ).toEqual([{ rows: 2, meanTempC: 25, meanRhPct: 51 }])
  })

  it('computes VPD per row, with the leaf offset', async () => {
    const text = csv(
      'Time,Temp,RH',
      '2026-03-13 10:00,30,30',
      '2026-03-13 10:30,20,70'
    )
    const vpd = async (options) =>
      (await read(text, options)).sensors[0].hours[0].vpd
    expect(await vpd({})).toEqual({
      count: 2,
      min: 0.7,
      mean: 1.835,
      max: 2.97,
    })
    expect(await vpd({ leafOffsetC: -2 })).toMatchObject({
      min: 0.43,
      max: 2.51,
    })
  })

  it.each([
    ['Big Tent_export_202603141200 (1).csv', 'Big Tent'],
    ['Sensor10-starts-2026-06-29-07-49-52.csv', 'Sensor10'],
    ['history.csv', 'Sensor'],
  ])('names the sensor of %s', async (fileName, name) => {
    const { sensors } = await readSensorFile(
      sensorFile(tentLog({ rows: 1 }), fileName)
    )
    expect(sensors[0].name).toBe(name)
  })
})

describe('a long read', () => {
  const text = tentLog({ rows: 20_000 })

  it('reports progress that rises to 1', async () => {
    const shares = []
    await read(text, { onProgress: (share) => shares.push(share) })
    expect(shares.length).toBeGreaterThan(5)
    expect(shares).toEqual([...shares].sort((a, b) => a - b))
    expect(shares.at(-1)).toBe(1)
  })

  it.each([0.1, 0.7])('stops when cancelled at %d', async (at) => {
    const control = new AbortController()
    const onProgress = (share) => {
      expect(control.signal.aborted).toBe(false)
      if (share > at) control.abort()
    }
    await expect(
      read(text, { onProgress, signal: control.signal })
    ).rejects.toMatchObject({ name: 'AbortError' })
  })
})
