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
