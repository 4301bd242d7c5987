import { type Day, daysBetween, shiftDay } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import type { Outline } from '../diary/schema'
import { type Grow, LIGHT_HOURS } from '../grow/schema'
import { isRunning, phaseOn } from '../plant/history'
import type { Plant } from '../plant/schema'
import { verdictOf } from '../reading/verdict'
import { rangesOf } from '../target/lookup'
import { dayAndNight } from './day-night'
import { standsIn } from './stay'
import {
  type HourSummary,
  SENSOR_METRICS,
  type SensorMetric,
  type Spreads,
  spreadsOver,
} from './summary'

/** Monday to Sunday. */
export interface SensorWeek {
  readonly from: Day
  readonly to: Day
  readonly days: ReadonlyMap<Day, readonly HourSummary[]>
}

const A_MONDAY = '2024-01-01' as Day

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

/** The weeks that have hours, newest first. */
export function weeksOf(hours: readonly HourSummary[]): SensorWeek[] {
  const weeks = new Map<number, Map<Day, HourSummary[]>>()
  for (const [day, hoursOfDay] of byDay(hours)) {
    const number = Math.floor(daysBetween(A_MONDAY, day) / 7)
    weeks.set(number, (weeks.get(number) ?? new Map()).set(day, hoursOfDay))
  }
  return [...weeks]
    .sort((a, b) => b[0] - a[0])
    .map(([number, days]) => {
      const from = shiftDay(A_MONDAY, number * 7)
      return { from, to: shiftDay(from, 6), days }
    })
}

interface WeekReport {
  readonly hours: number
  /** Of the hours with a value and a target, those whose mean was in range. */
  readonly shares: Record<SensorMetric, { hours: number; inRange: number }>
  /** The plants whose targets applied. */
  readonly judges: readonly Plant[]
  /** Day and night where the lamp's schedule is known, else all hours. */
  readonly means: Partial<Record<'all' | 'day' | 'night', Spreads>>
}

/** Only the grow's present schedule is stored, and flowering changes it. */
function hadPresentSchedule(grow: Grow, plant: Plant | undefined, day: Day) {
  if (plant?.type !== 'photoperiod') return true
  const flowered = phaseOn(plant, day) === 'flowering'
  return (
    flowered === (grow.photoperiod === '12/12') ||
    (isRunning(plant) && flowered === (plant.phase === 'flowering'))
  )
}

/** Each day is judged by the targets of the oldest plant in the grow then. */
export function reportOnWeek(
  { days }: SensorWeek,
  grow: Grow,
  {
    plants,
    targets,
    settings,
  }: Pick<Outline, 'plants' | 'targets' | 'settings'>
): WeekReport {
  const none = () => ({ hours: 0, inRange: 0 })
  const shares = { temp: none(), rh: none(), vpd: none() }
  const judges = new Set<Plant>()
  const all: HourSummary[] = []
  const onSchedule: HourSummary[] = []

  for (const [day, hours] of days) {
    const [plant] = plants
      .filter((each) => standsIn(each, grow.id, day))
      .sort((a, b) => daysBetween(b.germinationDate, a.germinationDate))
    all.push(...hours)
    if (hadPresentSchedule(grow, plant, day)) onSchedule.push(...hours)
    if (!plant) continue
    judges.add(plant)
    for (const metric of SENSOR_METRICS) {
      const range = rangesOf(targets, plant, grow.medium)(metric, day)
      for (const { [metric]: spread } of hours) {
        if (!spread) continue
        shares[metric].hours++
        if (verdictOf(metric, spread.mean, range, settings) === 'inRange')
          shares[metric].inRange++
      }
    }
  }

  const lightHours = LIGHT_HOURS[grow.photoperiod]
  return {
    hours: all.length,
    shares,
    judges: [...judges],
    means:
      lightHours && grow.lightsOnMinute !== undefined && onSchedule.length > 0
        ? dayAndNight(onSchedule, grow.lightsOnMinute, lightHours)
        : { all: spreadsOver(all) },
  }
}
