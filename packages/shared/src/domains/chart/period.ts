import { type Day, laterDay, shiftDay } from '../calendar/day'
import type { PlantReport } from '../diary/plant-report'
import { lastDayOf, mediumOn } from '../plant/history'
import type { Metric } from '../reading/metrics'
import { xOfDay } from './position'
import type { BandStep, Span } from './series'

/** In weeks. */
export const CHART_RANGES = [2, 4, 8, 'all'] as const
export type ChartRange = (typeof CHART_RANGES)[number]

/** Whole days, from the start of `first` to the end of `last`. */
export interface Period extends Span {
  readonly first: Day
  readonly last: Day
}

/** Counts back from today, or from a finished plant's last day, to germination at most. */
export function periodOf(
  { plant, digest }: PlantReport,
  range: ChartRange,
  today: Day
): Period {
  const { germinationDate } = plant
  // After a flight west, today can lie before a day that has entries.
  const last =
    lastDayOf(plant) ?? laterDay(today, digest.lastDay ?? germinationDate)
  const first =
    range === 'all'
      ? germinationDate
      : laterDay(germinationDate, shiftDay(last, 1 - 7 * range))
  return { first, last, from: xOfDay(first), to: xOfDay(last) + 1 }
}

const changesWithin = <Change extends { readonly date: Day }>(
  changes: readonly Change[],
  { first, last }: Period
) => changes.filter(({ date }) => date > first && date <= last)

export const phaseChangesIn = ({ plant }: PlantReport, period: Period) =>
  changesWithin(plant.phaseChanges, period)

export const mediumChangesIn = ({ plant, grow }: PlantReport, period: Period) =>
  [
    ...new Set(
      changesWithin(plant.moves ?? [], period).map(({ date }) => date)
    ),
  ].flatMap((date) => {
    const medium = mediumOn(plant, grow.medium, date)
    const before = mediumOn(plant, grow.medium, shiftDay(date, -1))
    return medium === before ? [] : [{ date, medium }]
  })

/** The target over a period, with a step wherever the phase or the medium changes. */
export function bandOf(
  report: PlantReport,
  metric: Metric,
  period: Period
): BandStep[] {
  const changes = [
    ...phaseChangesIn(report, period),
    ...mediumChangesIn(report, period),
  ]
  const days = [
    period.first,
    ...new Set(changes.map(({ date }) => date)),
  ].sort()
  return days.map((day, index) => {
    const { min, max } = report.rangeOn(metric, day)
    const next = days[index + 1]
    return { from: xOfDay(day), to: next ? xOfDay(next) : period.to, min, max }
  })
}
