import { type Day, daysBetween, shiftDay } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import { verdictOf } from '../reading/verdict'
import type { RangeOn } from '../target/lookup'
import type { Units } from '../units/schema'
import { type HourSummary, SENSOR_METRICS, type SensorMetric } from './summary'

/** Of the `hours` with a value, those whose mean was in range. */
export interface Share {
  hours: number
  inRange: number
}

export type SensorWeek = { readonly from: Day; readonly to: Day } & {
  [Metric in SensorMetric]?: Share
}

function byDay(hours: readonly HourSummary[]) {
  const days = new Map<Day, HourSummary[]>()
  for (const hour of hours) {
    const day = dayOf(hour.at)
    const others = days.get(day)
    if (others) others.push(hour)
    else days.set(day, [hour])
  }
  return days
}

/**
 * The weeks that have hours, oldest first, each hour judged by the range on
 * its own day. `weekStart` is any day on which a week begins.
 */
export function weeksInRange(
  hours: readonly HourSummary[],
  weekStart: Day,
  rangeOn: RangeOn,
  units: Units
): SensorWeek[] {
  const weeks = new Map<Day, SensorWeek>()
  for (const [day, hoursOfDay] of byDay(hours)) {
    const number = Math.floor(daysBetween(weekStart, day) / 7)
    const from = shiftDay(weekStart, number * 7)
    const week = weeks.get(from) ?? { from, to: shiftDay(from, 6) }
    weeks.set(from, week)
    for (const metric of SENSOR_METRICS) {
      const range = rangeOn(metric, day)
      for (const hour of hoursOfDay) {
        const spread = hour[metric]
        if (!spread) continue
        week[metric] ??= { hours: 0, inRange: 0 }
        week[metric].hours++
        if (verdictOf(metric, spread.mean, range, units) === 'inRange')
          week[metric].inRange++
      }
    }
  }
  return [...weeks.values()].sort((a, b) => (a.from < b.from ? -1 : 1))
}
