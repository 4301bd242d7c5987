import type { DayOrder, TempUnit } from '../preview'
import type { Collector } from './collector'
import type { Pause } from './pacer'
import type { Skips } from './skips'
import { type Stretch, writtenText } from './timeline'
import { type Series, tempScale } from './values'

/** Neighbouring rows of a series that lie in one stretch. */
interface Run {
  readonly stretch: Stretch
  readonly start: number
  readonly end: number
}

/** A series' rows, by the Unix second at which their clock hour starts. */
export type Hours = ReadonlyMap<number, readonly Run[]>

const ROWS_PER_PAUSE = 4096

export async function hoursOf(
  { lines, stamps }: Series,
  order: DayOrder,
  { timeline, skips }: Collector,
  pause: Pause
): Promise<Hours> {
  const hours = new Map<number, Run[]>()
  const count = stamps.length
  let nextPause = ROWS_PER_PAUSE
  for (let start = 0, end = 0; start < count; start = end) {
    const stretch = timeline.stretchAt(stamps[start] as number, order)
    const { from, to, hour } = stretch
    while (++end < count) {
      const stamp = stamps[end] as number
      if (stamp < from || stamp >= to) break
    }
    const run = { stretch, start, end }
    if (Number.isNaN(hour))
      for (const line of lines.slice(start, end))
        skips.add('unreadableTime', line, stretch.dateText)
    else if (!hours.get(hour)?.push(run)) hours.set(hour, [run])
    if (end < nextPause) continue
    nextPause = end + ROWS_PER_PAUSE
    await pause(end / count)
  }
  return hours
}

/** One row of one sensor, in Unix seconds and °C. */
export interface Sample {
  readonly at: number
  readonly stretch: Stretch
  readonly temp: number | undefined
  readonly rh: number | undefined
  vpd: number | undefined
}

/** Beyond these lie error codes such as -99.9, not weather. */
const COLDEST_C = -50
const HOTTEST_C = 70

export type Sampler = (runs: readonly Run[]) => Sample[]

/** Turns an hour's runs into samples, leaving out what can't be true. */
export function samplerOf(
  { lines, stamps, temps, rhs }: Series,
  unit: TempUnit,
  lastSecond: number,
  skips: Skips
): Sampler {
  const { factor, offset } = tempScale(unit)
  // A spreadsheet keeps 55 % as 0.55, and no air stays at or below 1 %.
  const toPercent = rhs.some((rh) => rh > 1) ? 1 : 100
  const drop = (values: number[], index: number) => {
    if (!Number.isNaN(values[index]))
      skips.add('impossibleValue', lines[index] as number, `${values[index]}`)
    return undefined
  }
  const skipFuture = (index: number, { toWritten }: Stretch) => {
    const time = writtenText((stamps[index] as number) + toWritten)
    skips.add('inFuture', lines[index] as number, time.replace('T', ' '))
  }
  return (runs) => {
    const samples: Sample[] = []
    for (const { stretch, start, end } of runs) {
      const { toInstant } = stretch
      for (let i = start; i < end; i++) {
        // Some loggers write zeros while their probe is out of reach.
        if (rhs[i] === 0 && temps[i] === 0) {
          drop(temps, i)
          drop(rhs, i)
          continue
        }
        const celsius = ((temps[i] as number) - offset) / factor
        const percent = (rhs[i] as number) * toPercent
        const temp =
          celsius >= COLDEST_C && celsius <= HOTTEST_C
            ? celsius
            : drop(temps, i)
        const rh = percent >= 0 && percent <= 100 ? percent : drop(rhs, i)
        if (temp === undefined && rh === undefined) continue
        const at = (stamps[i] as number) + toInstant
        if (at > lastSecond) skipFuture(i, stretch)
        else samples.push({ at, stretch, temp, rh, vpd: undefined })
      }
    }
    return samples
  }
}
