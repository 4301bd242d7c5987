import { vpdOf } from '../../reading/formulas'
import type { DayOrder, TempUnit } from '../preview'
import type { Collector } from './collector'
import { type Pause, ROWS_PER_PAUSE } from './pacer'
import type { Series } from './series'
import { writtenText } from './timeline'
import { tempScale } from './values'

interface Period {
  /** The places of its rows. */
  readonly rows: number[]
  isInOrder: boolean
}

/** A series' rows in Unix seconds, °C, % and kPa. A missing value is NaN. */
export interface Samples {
  readonly instants: Uint32Array
  readonly temps: Float64Array
  readonly rhs: Float64Array
  readonly vpds: Float64Array
  /** The rows that count, by the start of their period. */
  readonly periods: ReadonlyMap<number, Period>
}

interface Settled {
  readonly order: DayOrder
  readonly unit: TempUnit
  readonly leafOffsetC: number
  readonly lastSecond: number
}

/** Beyond these lie error codes such as -99.9, not weather. */
const COLDEST_C = -50
const HOTTEST_C = 70

/** Converts a series' rows, leaving out what can't be true. */
export async function samplesOf(
  series: Series,
  { order, unit, leafOffsetC, lastSecond }: Settled,
  { timeline, skips }: Collector,
  pause: Pause
): Promise<Samples> {
  const { count, lines, stamps, temps: degrees, rhs: shares } = series
  const { factor, offset } = tempScale(unit)
  // A spreadsheet keeps 55 % as 0.55, and no air stays at or below 1 %.
  const toPercent = shares.some((share) => share > 1) ? 1 : 100
  const instants = new Uint32Array(count)
  const temps = new Float64Array(count)
  const rhs = new Float64Array(count)
  const vpds = new Float64Array(count).fill(Number.NaN)
  const periods = new Map<number, Period>()

  const drop = (values: Float64Array, row: number) => {
    skips.add('impossibleValue', lines[row] as number, `${values[row]}`)
    return Number.NaN
  }
  const skipTime = (row: number) => {
    const [line, stamp] = [lines[row] as number, stamps[row] as number]
    const written = timeline.writtenAt(stamp, order)
    if (written)
      skips.add('inFuture', line, writtenText(written).replace('T', ' '))
    else skips.add('unreadableTime', line, timeline.dayAt(stamp).text)
  }

  function take(start: number, end: number) {
    let stretch = { from: 0, to: 0, toInstant: 0, period: 0 }
    let period: Period = { rows: [], isInOrder: true }
    let previous = 0
    for (let row = start; row < end; row++) {
      let temp = ((degrees[row] as number) - offset) / factor
      let rh = (shares[row] as number) * toPercent
      // Some loggers write zeros while their probe is out of reach.
      const isDropout = rh === 0 && degrees[row] === 0
      if (isDropout || temp < COLDEST_C || temp > HOTTEST_C)
        temp = drop(degrees, row)
      if (isDropout || rh < 0 || rh > 100) rh = drop(shares, row)
      const hasTemp = temp >= COLDEST_C
      const hasRh = rh >= 0
      if (hasTemp && hasRh) vpds[row] = vpdOf(temp, rh, leafOffsetC)
      else if (!hasTemp && !hasRh) continue
      temps[row] = temp
      rhs[row] = rh

      const stamp = stamps[row] as number
      if (!(stamp >= stretch.from && stamp < stretch.to)) {
        stretch = timeline.stretchAt(stamp, order)
        period = periods.get(stretch.period) ?? { rows: [], isInOrder: true }
        if (stretch.period) periods.set(stretch.period, period)
        previous = instants[period.rows.at(-1) ?? row] as number
      }
      const instant = stamp + stretch.toInstant
      if (instant < previous) period.isInOrder = false
      instants[row] = previous = instant
      if (instant <= lastSecond) period.rows.push(row)
      else skipTime(row)
    }
  }

  for (let start = 0; start < count; start += ROWS_PER_PAUSE) {
    take(start, Math.min(count, start + ROWS_PER_PAUSE))
    await pause((start + ROWS_PER_PAUSE) / count)
  }
  return { instants, temps, rhs, vpds, periods }
}
