import { sensorFile, tentLog } from '@test/fixtures/sensor-file'
import { describe, expect, it, vi } from 'vitest'
import { readSensorFile } from '../read-file'
import { brief, csv, read } from './support'

describe('questions', () => {
  const open = csv('Time,Temp,RH', '03/04/2026 10:00,41,50')

  it('come together, each with its line', async () => {
    expect((await read(open)).questions).toEqual([
      {
        code: 'dayOrder',
        line: 2,
        text: '03/04/2026',
        dayFirst: '2026-04-03',
        monthFirst: '2026-03-04',
      },
      { code: 'tempUnit', line: 2, text: '41' },
    ])
  })

  it('are settled by answers', async () => {
    expect(
      await read(open, { dayOrder: 'monthFirst', tempUnit: 'F' })
    ).toMatchObject({
      first: '2026-03-04T10:00',
      sensors: [{ unitFrom: 'answer', total: { temp: { mean: 5 } } }],
    })
  })

  it.each([
    ['the header', ['Time(dd/mm/yyyy),Temp', '03/04/2026 10:00,25'], '04-03'],
    [
      'the preamble',
      ['Export Time,03/20/2026 9:00 AM', 'Time,Temp', '03/04/2026 10:00,25'],
      '03-04',
    ],
    [
      'a later row',
      ['Time(dd/mm/yyyy),Temp', '03/04/2026 10:00,25', '03/13/2026 10:00,25'],
      '03-04',
    ],
    ['dots', ['Zeit,Temp', '03.04.2026 10:00,25'], '04-03'],
    ['equal numbers', ['Time,Temp', '04/04/2026 10:00,25'], '04-04'],
  ])('are spared by %s', async (_, lines, day) => {
    expect((await read(csv(...lines))).first).toBe(`2026-${day}T10:00`)
  })

  it.each([
    ['dayOrder', ['Time,Temp', '13/03/2026 10:00,25', '03/14/2026 10:00,25']],
    ['tempUnit', ['Time,Temp (°C)', '2026-03-13 10:00,68']],
    ['tempUnit', ['Time,Temp', '2026-03-13 10:00,68', '2026-03-13 11:00,20']],
  ])('ask about %s where the file contradicts itself', async (code, lines) => {
    expect(brief(await read(csv(...lines)))).toEqual({ asks: [code] })
  })
})

describe('refusals', () => {
  it.each([
    ['empty', ''],
    ['empty', '\ufeff \n'],
    ['archive', 'PK\x03\x04\0'],
    ['notText', '%PDF-1.7'],
    ['notText', Buffer.from('\ufeffTime,Temp', 'utf16le')],
    ['notSensorFile', csv('Item,Price', 'Pots,12.50')],
    ['notSensorFile', 'x'.repeat(500_000)],
    ['noTimeColumn', csv('Temp,RH', '25,50')],
    ['noTimeColumn', csv('Time,Temp,RH', '10:00,25,50')],
    ['noMeasureColumn', csv('Time,TempSoil(F)', '2026-03-13 10:00,68')],
    ['noReadings', csv('Time,Temp,RH')],
    ['noReadings', csv('Time,Temp,RH', '03/04/2026 10:00,-,')],
    ['noReadings', csv('Date,Time,Temp', '2026-03-13,noon,25')],
    [
      'tooManySensors',
      csv(
        'Sensor,Time,Temp',
        ...Array.from({ length: 300 }, (_, n) => `s${n},2026-03-13,25`)
      ),
    ],
  ])('%s (%#)', async (code, content) => {
    expect(brief(await read(content))).toEqual({ refuses: code })
  })

  it('come before reading above 64 MB', async () => {
    const file = { name: 'a.csv', size: 64 * 2 ** 20 + 1, read: vi.fn() }
    expect((await readSensorFile(file)).refusal).toEqual({
      code: 'tooLarge',
      maxMegabytes: 64,
    })
    expect(file.read).not.toHaveBeenCalled()
  })

  it('cover a file that the device fails to read', async () => {
    const file = {
      name: 'a.csv',
      size: 9,
      read: () => Promise.reject(new Error('gone')),
    }
    expect(brief(await readSensorFile(file))).toEqual({ refuses: 'unreadable' })
  })
})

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
