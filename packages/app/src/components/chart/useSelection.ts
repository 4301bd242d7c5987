import type { ChartPoint, Series } from '@fanleaf/shared/chart/series'
import { useState } from 'react'

const countOf = (series: readonly Series[]) =>
  series.reduce((sum, { points }) => sum + points.length, 0)

/**
 * The chosen point. Points are numbered through one series after the other,
 * so that stepping reaches every one, drawn or thinned away.
 */
export function useSelection<Point extends ChartPoint>(
  series: readonly Series<Point>[]
) {
  const [choice, setChoice] = useState<{ among: unknown; number: number }>()
  const number = choice?.among === series ? choice.number : undefined
  const count = countOf(series)

  function pointAt(wanted: number) {
    let index = wanted
    for (const owner of series) {
      const point = owner.points[index]
      if (point) return { point, owner }
      index -= owner.points.length
    }
    return undefined
  }

  function select(wanted: number) {
    const next = Math.max(0, Math.min(count - 1, wanted))
    if (next !== number) setChoice({ among: series, number: next })
  }

  // Stepping starts from the first series' newest point.
  const position = number ?? Math.max(0, countOf(series.slice(0, 1)) - 1)
  return {
    count,
    position,
    current: pointAt(position),
    isShown: number !== undefined,
    numberOf: (hit: { series: number; index: number }) =>
      countOf(series.slice(0, hit.series)) + hit.index,
    select,
    clear: () => setChoice(undefined),
  }
}
export type Selection = ReturnType<typeof useSelection>
