import { scaleLinear } from 'd3-scale'
import type { Light } from '../reading/verdict'
import type { Scale } from '../units/quantities'
import { spaced, spanOf, stacked, valueAxis } from './axes'
import type { ChartContent, ChartPoint, Series, Span } from './series'
import { stretchesOf, thinned } from './thin'

/** Room for a mark that sits on the plot's edge. */
const INSET = 6
/** A label's widest usual character, as a share of its line height. */
const CHARACTER_WIDTH = 0.46
const TICK_DISTANCE = 56
/** Marks are thinned to columns this wide once they can't all be told apart. */
const MARK_COLUMN = 10

export interface Frame {
  readonly width: number
  /** Without the labels above and below it. */
  readonly plotHeight: number
  readonly lineHeight: number
  readonly unit: Scale
  readonly valueLabel: (shown: number, decimals: number) => string
  readonly ticksOver: (span: Span, count: number) => number[]
  readonly tickLabel: (x: number) => string
}

/** A point in pixels, with its index in its series. */
export interface Dot {
  readonly index: number
  readonly x: number
  readonly y: number
  readonly light?: Light
}

export interface Curve {
  readonly look: Series['look']
  /** The line's unbroken parts. */
  readonly lines: readonly (readonly Dot[])[]
  readonly marks: readonly Dot[]
  readonly isDense: boolean
  readonly envelopes: readonly { x: number; top: number; bottom: number }[][]
}

type ToPixel = (value: number) => number

function curveOf(
  { look, points }: Series,
  toX: ToPixel,
  toY: ToPixel,
  plotWidth: number
): Curve {
  const pixelDays = 1 / (toX(1) - toX(0))
  const dotsIn = (columnWidth: number) =>
    thinned(points, pixelDays * columnWidth).map(dotAt)
  function dotAt(index: number): Dot {
    const { x, y, light } = points[index] as ChartPoint
    return { index, x: toX(x), y: toY(y), light }
  }

  const isDense = points.length > plotWidth / 3
  const dots = isDense ? dotsIn(1) : points.map((_, index) => dotAt(index))
  if (look !== 'envelope') {
    const marks = isDense ? dotsIn(MARK_COLUMN) : dots
    return { look, isDense, lines: [dots], marks, envelopes: [] }
  }

  const stretches = stretchesOf(points, pixelDays)
  return {
    look,
    isDense,
    marks: [],
    lines: stretches.map(({ start }, at) => {
      const end = stretches[at + 1]?.start ?? points.length
      return dots.filter(({ index }) => index >= start && index < end)
    }),
    envelopes: stretches.map(({ slices }) =>
      slices.map(({ x, min, max }) => ({
        x: toX(x),
        top: toY(max),
        bottom: toY(min),
      }))
    ),
  }
}

/** Where everything of a chart lies, in pixels from its top left corner. */
export function geometryOf(content: ChartContent, frame: Frame) {
  const { width, plotHeight, lineHeight } = frame
  const widthOf = (text: string) => text.length * lineHeight * CHARACTER_WIDTH
  const labelAt = (text: string, x: number, wanted: number) => ({
    text,
    x,
    width: widthOf(text),
    left: Math.max(0, Math.min(wanted, width - widthOf(text))),
  })

  const axis = valueAxis(content, frame.unit)
  const values = axis.ticks.map(({ shown, stored }) => ({
    stored,
    text: frame.valueLabel(shown, axis.decimals),
  }))
  const left =
    Math.max(0, ...values.map(({ text }) => widthOf(text))) + 2 * INSET
  const right = Math.max(left + 1, width - INSET)
  const span = spanOf(content)
  const toX = scaleLinear([span.from, span.to], [left, right])

  const markers = stacked(
    (content.markers ?? []).map((marker) => {
      const x = toX(marker.x)
      const needed = widthOf(marker.label) + INSET
      return labelAt(
        marker.label,
        x,
        x + needed > width ? x - needed : x + INSET
      )
    })
  )
  const top =
    Math.max(0, ...markers.map(({ row }) => row + 1)) * lineHeight + INSET
  const bottom = top + plotHeight
  const toY = scaleLinear(axis.ends, [bottom, top])
  const tickCount = Math.max(3, Math.round((right - left) / TICK_DISTANCE))

  return {
    width,
    height: bottom + INSET + lineHeight,
    lineHeight,
    plot: { left, right, top, bottom },
    pixelOf: ({ x, y }: ChartPoint) => ({ x: toX(x), y: toY(y) }),
    markers: markers.map((label) => ({
      ...label,
      top: label.row * lineHeight,
    })),
    valueTicks: values.map(({ text, stored }) => ({ text, y: toY(stored) })),
    timeTicks: spaced(
      frame.ticksOver(span, tickCount).map((x) => {
        const text = frame.tickLabel(x)
        return labelAt(text, toX(x), toX(x) - widthOf(text) / 2)
      })
    ),
    band: (content.band ?? []).map(({ from, to, min, max }) => ({
      left: toX(from),
      right: toX(to),
      top: toY(max),
      bottom: toY(min),
    })),
    curves: content.series.map((one) => curveOf(one, toX, toY, right - left)),
  }
}
export type Geometry = ReturnType<typeof geometryOf>
