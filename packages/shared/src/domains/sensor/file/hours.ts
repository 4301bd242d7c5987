import type { DayOrder, TempUnit } from '../preview'
import type { Collector } from './collector'
import type { Pause } from './pacer'
import { type Series, tempScale } from './values'

/** One row of one sensor, in Unix seconds and °C. */
export interface Sample {
  readonly at: number
  readonly temp: number | undefined
  readonly rh: number | undefined
  vpd: number | undefined
}

export interface Hours {
  /** By the Unix second at which the clock hour starts. */
  readonly samples: Map<number, Sample[]>
  /** The span on the file's own clock. */
  readonly first: number
  readonly last: number
}

/** Beyond these lie error codes such as -99.9, not weather. */
const COLDEST_C = -50
const HOTTEST_C = 70
const ROWS_PER_PAUSE = 4096

/** Sorts a series into clock hours, leaving out what can't be true. */
export async function hoursOf(
  { lines, stamps, temps, rhs }: Series,
  unit: TempUnit,
  order: DayOrder,
  { timeline, skips }: Collector,
  pause: Pause
): Promise<Hours> {
  const { factor, offset } = tempScale(unit)
  const samples = new Map<number, Sample[]>()
  const drop = (values: number[], index: number) => {
    if (!Number.isNaN(values[index]))
      skips.add('impossibleValue', lines[index] as number, `${values[index]}`)
    return undefined
  }
  let first = Infinity
  let last = -Infinity
  let nextPause = ROWS_PER_PAUSE
  for (let i = 0; i < stamps.length;) {
    let stamp = stamps[i] as number
    const { from, to, hour, toInstant, toWritten, dateText } =
      timeline.stretchAt(stamp, order)
    const inHour = samples.get(hour) ?? []
    let earliest = to
    let latest = -1
    for (; stamp >= from && stamp < to; stamp = stamps[++i] ?? -1) {
      if (!hour) {
        skips.add('unreadableTime', lines[i] as number, dateText)
        continue
      }
      const celsius = ((temps[i] as number) - offset) / factor
      const percent = rhs[i] as number
      const temp =
        celsius >= COLDEST_C && celsius <= HOTTEST_C ? celsius : drop(temps, i)
      const rh = percent >= 0 && percent <= 100 ? percent : drop(rhs, i)
      if (temp === undefined && rh === undefined) continue
      inHour.push({ at: stamp + toInstant, temp, rh, vpd: undefined })
      if (stamp < earliest) earliest = stamp
      if (stamp > latest) latest = stamp
    }
    if (latest >= 0) {
      samples.set(hour, inHour)
      first = Math.min(first, earliest + toWritten)
      last = Math.max(last, latest + toWritten)
    }
    if (i < nextPause) continue
    nextPause = i + ROWS_PER_PAUSE
    await pause(i / stamps.length)
  }
  return { samples, first, last }
}
