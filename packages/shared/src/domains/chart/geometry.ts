import { scaleLinear } from 'd3-scale'
import type { Scale } from '../units/quantities'
import { spaced, spanOf, stacked, valueAxis } from './axes'
import { curveOf } from './curve'
import type { ChartContent, ChartPoint, Span } from './series'

/** Room for a mark that sits on the plot's edge. */
const INSET = 6
/** A label's widest usual character, as a share of its line height. */
const CHARACTER_WIDTH = 0.46
const TICK_DISTANCE = 56

export interface Frame {
  readonly width: number
  /** Without the labels above and below it. */
  readonly plotHeight: number
  readonly lineHeight: number
  readonly unit: Scale
  readonly valueLabel: (shown: number, decimals: number) => string
  readonly ticksOver: (span: Span, count: number) => number[]
  readonly tickLabel: (x: number, span: Span) => string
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
        const text = frame.tickLabel(x, span)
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
