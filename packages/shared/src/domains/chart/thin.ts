import type { ChartPoint } from './series'

/**
 * The indexes of the points worth drawing in columns that are `columnDays`
 * wide: each column's lowest and highest, and those at either side of a gap.
 */
export function thinned(points: readonly ChartPoint[], columnDays: number) {
  const kept: number[] = []
  const keep = (index: number) => {
    if (index !== kept[kept.length - 1]) kept.push(index)
  }
  let column = -Infinity
  let lowest = 0
  let highest = 0
  let low = 0
  let high = 0

  for (let index = 0; index <= points.length; index++) {
    const point = points[index]
    const own = point ? Math.floor(point.x / columnDays) : Infinity
    if (own !== column) {
      const isAfterGap = own > column + 1
      if (index > 0) {
        keep(Math.min(lowest, highest))
        keep(Math.max(lowest, highest))
        if (isAfterGap) keep(index - 1)
      }
      if (point && isAfterGap) keep(index)
      column = own
      low = Infinity
      high = -Infinity
    }
    if (point && point.y < low) {
      low = point.y
      lowest = index
    }
    if (point && point.y > high) {
      high = point.y
      highest = index
    }
  }
  return kept
}
