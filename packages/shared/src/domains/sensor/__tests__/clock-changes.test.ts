import { format } from 'date-fns/format'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { momentAt } from '../../calendar/moment'
import { csv, inZone, read } from './support'

const logs = fc.array(
  fc.record({
    minute: fc.integer({ min: -1500, max: 1500 }),
    millisecond: fc.oneof(fc.constant(0), fc.nat(59_999)),
    temp: fc.integer({ min: 20, max: 23 }),
  }),
  { minLength: 1, maxLength: 80, size: 'max' }
)

/** What a `Date` for each row gives. */
function slowHours(rows) {
  const hours = new Map()
  for (const { date, temp } of [...rows].sort((a, b) => a.date - b.date)) {
    const whole = date - date.getMilliseconds()
    const start = whole - (date.getMinutes() * 60 + date.getSeconds()) * 1000
    const at = momentAt(new Date(start))
    const last = momentAt(new Date(whole))
    const { rows = 0, first = last, temps = [] } = hours.get(at) ?? {}
    hours.set(at, { at, rows: rows + 1, first, last, temps: [...temps, temp] })
  }
  return [...hours.values()].map(({ temps, ...hour }) => ({
    ...hour,
    temp: {
      count: hour.rows,
      min: Math.min(...temps),
      mean: expect.closeTo(temps.reduce((a, b) => a + b) / hour.rows, 3),
      max: Math.max(...temps),
    },
  }))
}

describe.each([
  ['Europe/Berlin', '2026-03-29T01:00Z'],
  ['America/New_York', '2026-11-01T06:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['Australia/Adelaide', '2026-04-04T16:30Z'],
])('in %s around the clock change at %s', (zone, change) => {
  inZone(zone)

  it.each([
    ['UTC', (date) => date.toISOString()],
    ['local', (date) => format(date, "yyyy-MM-dd'T'HH:mm:ss")],
    ['offset', (date) => format(date, "yyyy-MM-dd'T'HH:mm:ssxxx")],
  ])('rows with %s times reach their hours in any order', (_, write) =>
    fc.assert(
      fc.asyncProperty(logs, async (log) => {
        const rows = log.map(({ minute, millisecond, temp }) => {
          const since = minute * 60_000 + millisecond
          const time = write(new Date(Date.parse(change) + since))
          return { line: `${time},${temp}`, date: new Date(time), temp }
        })
        const text = csv('Time,Temp', ...rows.map(({ line }) => line))
        expect((await read(text)).sensors[0].hours).toEqual(slowHours(rows))
      }),
      { numRuns: 20 }
    )
  )
})

it('reads each time of a minute by its own seconds', async () => {
  const times = ['10:00:07.250', '10:00:09.999', '10:00:61.000', '10:00:0x.000']
  const { sensors, skipped } = await read(
    csv('Time,Temp', ...times.map((time) => `2026-03-13 ${time},25`))
  )
  expect(sensors[0].total.last).toMatch('T10:00:09.000')
  expect(skipped).toMatchObject([{ reason: 'unreadableTime', count: 2 }])
})
