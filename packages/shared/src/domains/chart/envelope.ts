import { HOUR } from './position'
import type { ChartPoint } from './series'

/** Hourly summaries further apart than this have missing hours between them. */
const LONGEST_STEP = 3.5 * HOUR
/** In fewer pixels, the swing between day and night blurs into a block. */
const NARROWEST_DAY = 14

/** An hour, or whole days where hours have no room. */
interface Slice {
  readonly from: number
  to: number
  min: number
  max: number
  /** Of its hours' means. */
  sum: number
  hours: number
}

/** The unbroken stretches of hourly points, where a pixel is `pixelDays` wide. */
export function stretchesOf(points: readonly ChartPoint[], pixelDays: number) {
  const longestStep = Math.max(LONGEST_STEP, 2 * pixelDays)
  const isHourly = pixelDays <= 1 / NARROWEST_DAY
  const columnOf = (x: number) =>
    isHourly ? x : Math.floor(x / Math.ceil(pixelDays))
  const stretches: Slice[][] = []
  let slice: Slice | undefined

  for (const { x, y, spread } of points) {
    const min = spread?.min ?? y
    const max = spread?.max ?? y
    const isAfterGap = !slice || x - slice.to > longestStep
    if (isAfterGap) stretches.push([])
    if (!slice || isAfterGap || columnOf(x) !== columnOf(slice.from)) {
      slice = { from: x, to: x, min, max, sum: 0, hours: 0 }
      stretches.at(-1)?.push(slice)
    }
    slice.to = x
    slice.sum += y
    slice.hours++
    if (min < slice.min) slice.min = min
    if (max > slice.max) slice.max = max
  }
  return stretches
}
