import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { expect, it } from 'vitest'
import { reportOnWeek, weeksOf } from '../weeks'

// From a Sunday to the next: 27 °C from 06:00 to 18:00, else 21 °C.
const weeks = weeksOf(
  aSensorLog({
    from: '2026-05-03T00:00',
    hours: 8 * 24,
    climateAt: (hour) => ({ temp: (hour + 18) % 24 < 12 ? 27 : 21, rh: 60 }),
  }).sensorHours
)

const report = (plants, grow) =>
  reportOnWeek(weeks[0], aGrow(grow), aDiary({ plants: plants.map(aPlant) }))

it('cuts weeks on Mondays, newest first', () => {
  expect(weeks.map(({ from, to, days }) => [from, to, days.size])).toEqual([
    ['2026-05-04', '2026-05-10', 7],
    ['2026-04-27', '2026-05-03', 1],
  ])
})

it('judges each day by the phase that the oldest plant had then', () => {
  const { shares, judges } = report([
    { name: 'Young', germinationDate: '2026-05-01' },
    {
      name: 'Old',
      since: { vegetative: '2026-03-15', flowering: '2026-05-06' },
    },
  ])
  expect(shares.rh).toEqual({ hours: 168, inRange: 48 })
  expect(judges.map(({ name }) => name)).toEqual(['Old'])
})

it('judges no day on which the grow stood empty, and keeps it in the mean', () => {
  expect(report([{ germinationDate: '2026-05-10' }])).toMatchObject({
    hours: 168,
    shares: { temp: { hours: 24, inRange: 12 } },
    means: { all: { temp: { mean: 24 } } },
  })
})

it('splits day from night only since the lamp has its present schedule', () => {
  const meansFrom = (flowering) =>
    report([{ since: { vegetative: '2026-03-15', flowering } }], {
      photoperiod: '12/12',
      lightsOnMinute: 360,
    }).means
  expect(meansFrom('2026-05-09')).toMatchObject({
    day: { temp: { mean: 27, count: 2 * 12 * 60 } },
    night: { temp: { mean: 21 } },
  })
  expect(Object.keys(meansFrom('2026-05-11'))).toEqual(['all'])
})
