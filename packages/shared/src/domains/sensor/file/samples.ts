import type { DayOrder, TempUnit } from '../preview'
import type { Collector } from './collector'
import { emptyPeriod, type Period } from './order'
import { type Pause, ROWS_PER_PAUSE } from './pacer'
import { type Measure, mapped, measureOf, type Series, valueAt } from './series'
import { writtenText } from './timeline'
import { tempScale } from './values'

/** A series' rows in Unix seconds, °C, % and kPa. */
export interface Samples {
  readonly instants: Uint32Array
  readonly temp: Measure
  readonly rh: Measure
  /** Empty until the rows are in order. */
  readonly vpd: Measure
  /** The rows that count, by the start of their period. */
  readonly periods: ReadonlyMap<number, Period>
}

interface Settled {
  readonly order: DayOrder
  readonly unit: TempUnit
  readonly lastSecond: number
}

/** Beyond these lie error codes such as -99.9, not weather. */
const COLDEST_C = -50
const HOTTEST_C = 70

const isNoTemp = (celsius: number) => celsius < COLDEST_C || celsius > HOTTEST_C
const isNoRh = (percent: number) => percent < 0 || percent > 100

/** Converts a series' rows, leaving out what can't be true. */
export async function samplesOf(
  series: Series,
  { order, unit, lastSecond }: Settled,
  { timeline, skips }: Collector,
  pause: Pause
): Promise<Samples> {
  const { lines, stamps } = series
  const count = lines.length
  const { factor, offset } = tempScale(unit)
  // A spreadsheet keeps 55 % as 0.55, and no air stays at or below 1 %.
  const toPercent = series.rh.values.some((share) => share > 1) ? 1 : 100
  const temp = mapped(series.temp, (degrees) => (degrees - offset) / factor)
  const rh = mapped(series.rh, (share) => share * toPercent)
  const instants = new Uint32Array(count)
  const periods = new Map<number, Period>()

  const isSound =
    !temp.values.some(isNoTemp) &&
    !rh.values.some(isNoRh) &&
    !rh.values.includes(0)
  const drop = (written: Measure, row: number) => {
    skips.add(
      'impossibleValue',
      lines[row] as number,
      `${valueAt(written, row)}`
    )
    written.ids[row] = 0
  }
  const keepsValue = (row: number) => {
    const percent = valueAt(rh, row)
    // Some loggers write zeros while their probe is out of reach.
    const isDropout = percent === 0 && valueAt(series.temp, row) === 0
    if (isDropout || isNoTemp(valueAt(temp, row))) drop(series.temp, row)
    if (isDropout || isNoRh(percent)) drop(series.rh, row)
    return temp.ids[row] || rh.ids[row]
  }
  const skipTime = (row: number) => {
    const [line, stamp] = [lines[row] as number, stamps[row] as number]
    const written = timeline.writtenAt(stamp, order)
    if (written)
      skips.add('inFuture', line, writtenText(written).replace('T', ' '))
    else skips.add('unreadableTime', line, timeline.dayAt(stamp).text)
  }

  function take(start: number, end: number) {
    let from = 0
    let to = 0
    let toInstant = 0
    let period = emptyPeriod()
    let { rows } = period
    let previous = 0
    for (let row = start; row < end; row++) {
      if (!isSound && !keepsValue(row)) continue
      const stamp = stamps[row] as number
      if (!(stamp >= from && stamp < to)) {
        const stretch = timeline.stretchAt(stamp, order)
        from = stretch.from
        to = stretch.to
        toInstant = stretch.toInstant
        period = periods.get(stretch.period) ?? emptyPeriod()
        if (stretch.period) periods.set(stretch.period, period)
        rows = period.rows
        previous = instants[rows.at(-1) ?? row] as number
      }
      const instant = stamp + toInstant
      if (instant <= lastSecond) {
        if (instant < previous) {
          period.stepsBack++
          period.lastStepBack = rows.length
        }
        instants[row] = previous = instant
        rows.push(row)
      } else skipTime(row)
    }
  }

  for (let start = 0; start < count; start += ROWS_PER_PAUSE) {
    take(start, Math.min(count, start + ROWS_PER_PAUSE))
    await pause((start + ROWS_PER_PAUSE) / count)
  }
  const vpd = measureOf(new Array(count).fill(0))
  return { instants, temp, rh, vpd, periods }
}
