import type { Light } from '../reading/verdict'
import type { Range } from '../target/schema'

/** `x` counts days, and values are in stored units. */
export interface ChartPoint {
  readonly x: number
  readonly y: number
  /** Where `y` is a mean: the least and the greatest value behind it. */
  readonly spread?: Range
  readonly light?: Light
}

export interface Series<Point extends ChartPoint = ChartPoint> {
  readonly label: string
  /** An envelope has no marks, and breaks where hours are missing. */
  readonly look: 'solid' | 'dashed' | 'envelope'
  /** Ordered by `x`. */
  readonly points: readonly Point[]
}

export interface Span {
  readonly from: number
  readonly to: number
}

export interface BandStep extends Span, Range {}

interface Marker {
  readonly x: number
  readonly label: string
}

export interface ChartContent<Point extends ChartPoint = ChartPoint> {
  readonly series: readonly Series<Point>[]
  /** Holds every point. Without it, the axis runs from the first to the last. */
  readonly span?: Span
  readonly band?: readonly BandStep[]
  readonly markers?: readonly Marker[]
}

export const hasCurve = (series: readonly Pick<Series, 'points'>[]) =>
  series.some(({ points }) => points.length > 1)
