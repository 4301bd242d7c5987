import { aPlant } from '@test/fixtures/records'
import * as Schema from 'effect/Schema'
import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { outlookOf } from '../../plant/outlook'
import { Day, dayAt, daysBetween, midnightOf, noonOf, shiftDay } from '../day'
import { dayOf, instantOf, Moment, momentAt, wallClockOf } from '../moment'

const travelTo = (zone) => vi.stubEnv('TZ', zone)
afterEach(() => vi.unstubAllEnvs())

const anyInstant = fc.integer({
  min: Date.UTC(2015, 0),
  max: Date.UTC(2040, 0),
})
const utcDay = (instant) => new Date(instant).toISOString().slice(0, 10)
const DAY_MS = 86_400_000

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
  ['Europe/Berlin', '+01:00'],
  // Its clocks change at midnight, so one day a year starts at 01:00.
  ['America/Santiago', '-03:00'],
  ['America/St_Johns', '-03:30'],
])('in %s', (zone, januaryOffset) => {
  beforeEach(() => void travelTo(zone))

  test('a moment carries the local offset', () => {
    expect(momentAt(new Date(2026, 0, 5, 0, 30))).toBe(
      `2026-01-05T00:30:00.000${januaryOffset}`
    )
  })

  test('a moment keeps its instant and its local day', () => {
    const calendar = new Intl.DateTimeFormat('sv', { timeZone: zone })
    fc.assert(
      fc.property(anyInstant, (instant) => {
        const moment = Schema.decodeSync(Moment)(momentAt(new Date(instant)))
        expect(instantOf(moment)).toBe(instant)
        expect(dayOf(moment)).toBe(calendar.format(instant))
        expect(dayAt(new Date(instant))).toBe(dayOf(moment))
      })
    )
  })

  test('days are counted as on a paper calendar', () => {
    fc.assert(
      fc.property(
        anyInstant,
        fc.integer({ min: -800, max: 800 }),
        (instant, days) => {
          const [from, to] = [instant, instant + days * DAY_MS].map(utcDay)
          expect(shiftDay(from, days)).toBe(to)
          expect(daysBetween(from, to)).toBe(days)
        }
      )
    )
  })

  test('every day of a year begins where the one before ends', () => {
    for (let count = 0; count < 365; count++) {
      const day = shiftDay('2026-01-01', count)
      const start = midnightOf(day)
      expect([dayAt(start), dayAt(noonOf(day))]).toEqual([day, day])
      expect(dayAt(new Date(+start - 1))).toBe(shiftDay(day, -1))
    }
  })

  test.each(['00:00', '23:59'])(
    'a plant’s day and harvest hold at %s',
    (time) => {
      expect(
        outlookOf(aPlant(), dayAt(new Date(`2026-04-10T${time}`)))
      ).toMatchObject({
        growDay: 41,
        harvestDate: '2026-06-14',
        daysLeft: 65,
      })
    }
  )
})

test.each([
  ['2026-03-28', '2026-03-30T00:30+02:00', 3],
  ['2026-10-24', '2026-10-25T23:30+01:00', 2],
])(
  'in Berlin, %s to %s across the clock change is day %i',
  (germinationDate, now, day) => {
    travelTo('Europe/Berlin')
    expect(
      outlookOf(aPlant({ germinationDate }), dayAt(new Date(now))).growDay
    ).toBe(day)
  }
)

test('an evening entry in Honolulu keeps its day and hour after travel', () => {
  travelTo('Pacific/Honolulu')
  const at = momentAt(new Date('2026-04-11T06:00Z'))
  travelTo('Pacific/Kiritimati')
  expect(dayOf(at)).toBe('2026-04-10')
  expect(wallClockOf(at)).toEqual(new Date(2026, 3, 10, 20))
})

test('only real dates, and times with an offset, are accepted', () => {
  const days = ['2028-02-29', '2026-02-29', '2026-13-01', '2026-3-1', '']
  expect(days.filter(Schema.is(Day))).toEqual(['2028-02-29'])
  const moments = [
    '2026-04-10T20:00:00',
    '2026-04-31T20:00:00Z',
    '2026-04-10T24:00:00Z',
  ]
  expect(moments.filter(Schema.is(Moment))).toEqual([])
})
