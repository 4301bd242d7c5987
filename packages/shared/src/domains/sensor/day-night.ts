import type { Moment } from '../calendar/moment'
import { type HourSummary, type Spreads, spreadsOver } from './summary'

const DAY_MINUTES = 1440

const minuteOf = (moment: Moment) =>
  +moment.slice(11, 13) * 60 + +moment.slice(14, 16)

/**
 * Each measure with the lamp on and off, by the clock where the rows were
 * logged. An hour with rows on both sides of a switch counts for neither.
 */
export function dayAndNight(
  hours: readonly HourSummary[],
  lightsOnMinute: number,
  lightHours: number
): { day: Spreads; night: Spreads } {
  const isLit = (moment: Moment) =>
    (minuteOf(moment) - lightsOnMinute + DAY_MINUTES) % DAY_MINUTES <
    lightHours * 60
  const day: HourSummary[] = []
  const night: HourSummary[] = []
  for (const hour of hours) {
    const lit = isLit(hour.first)
    if (lit === isLit(hour.last)) (lit ? day : night).push(hour)
  }
  return { day: spreadsOver(day), night: spreadsOver(night) }
}
