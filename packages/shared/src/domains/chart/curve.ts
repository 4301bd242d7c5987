import type { Light } from '../reading/verdict'
import { stretchesOf } from './envelope'
import type { ChartPoint, Series } from './series'
import { thinned } from './thin'

/** Marks are thinned to columns this wide once they can't all be told apart. */
const MARK_COLUMN = 10

export interface Place {
  readonly x: number
  readonly y: number
}

export interface Box {
  readonly left: number
  readonly right: number
  readonly top: number
  readonly bottom: number
}

/** A point in pixels, with its index in its series. */
export interface Dot extends Place {
  readonly index: number
  readonly light?: Light
}

/** A series in pixels. */
export interface Curve {
  readonly look: Series['look']
  readonly isDense: boolean
  /** The points that a finger can choose. */
  readonly dots: readonly Dot[]
  readonly marks: readonly Dot[]
  /** The line's unbroken parts. */
  readonly lines: readonly (readonly Place[])[]
  readonly envelopes: readonly (readonly Box[])[]
}

type ToPixel = (value: number) => number

export function curveOf(
  { look, points }: Series,
  toX: ToPixel,
  toY: ToPixel,
  plotWidth: number
): Curve {
  const pixelDays = 1 / (toX(1) - toX(0))
  const dotAt = (index: number): Dot => {
    const { x, y, light } = points[index] as ChartPoint
    return { index, x: toX(x), y: toY(y), light }
  }
  const dotsIn = (columnWidth: number) =>
    thinned(points, pixelDays * columnWidth).map(dotAt)

  const isDense = points.length > plotWidth / 3
  const dots = isDense ? dotsIn(1) : points.map((_, index) => dotAt(index))
  if (look !== 'envelope') {
    const marks = points.length > plotWidth ? dotsIn(MARK_COLUMN) : dots
    return { look, isDense, dots, marks, lines: [dots], envelopes: [] }
  }

  const stretches = stretchesOf(points, pixelDays)
  return {
    look,
    isDense,
    dots,
    marks: [],
    lines: stretches.map((slices) =>
      slices.map(({ from, to, sum, hours }) => ({
        x: toX((from + to) / 2),
        y: toY(sum / hours),
      }))
    ),
    envelopes: stretches.map((slices) =>
      slices.map(({ from, to, min, max }) => ({
        left: toX(from),
        right: toX(to),
        top: toY(max),
        bottom: toY(min),
      }))
    ),
  }
}
