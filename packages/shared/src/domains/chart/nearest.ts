import type { Curve, Dot } from './curve'

/** A mark this close to a finger wins over any line that passes by. */
const REACH = 16
/** A finger moves along time; height only decides between close neighbours. */
const HEIGHT_WEIGHT = 0.2

function closest(
  dotsByCurve: readonly (readonly Dot[])[],
  distanceTo: (dot: Dot) => number,
  within: number
) {
  let best: { series: number; index: number } | undefined
  let least = within
  for (const [series, dots] of dotsByCurve.entries())
    for (const dot of dots) {
      const distance = distanceTo(dot)
      if (distance >= least) continue
      least = distance
      best = { series, index: dot.index }
    }
  return best
}

/** The mark under a finger or pointer, if any. */
export const markAt = (curves: readonly Curve[], x: number, y: number) =>
  closest(
    curves.map(({ marks }) => marks),
    (dot) => Math.hypot(dot.x - x, dot.y - y),
    REACH
  )

export const nearestTo = (curves: readonly Curve[], x: number, y: number) =>
  markAt(curves, x, y) ??
  closest(
    curves.map(({ dots }) => dots),
    (dot) => Math.hypot(dot.x - x, (dot.y - y) * HEIGHT_WEIGHT),
    Infinity
  )
