import { scaleLinear, scaleUtc } from 'd3-scale'
import { millisecondsInDay } from 'date-fns/constants'
import type { Scale } from '../units/quantities'
import { HOUR } from './position'
import type { ChartContent, Span } from './series'

const HEADROOM = 0.1

export function spanOf({ series, span }: ChartContent): Span {
  if (span) return span
  const from = Math.min(...series.map(({ points }) => points[0]?.x ?? Infinity))
  const to = Math.max(
    ...series.map(({ points }) => points.at(-1)?.x ?? -Infinity)
  )
  return from < to ? { from, to } : { from: from - HOUR, to: to + HOUR }
}

/** The stored values at the axis's ends, and ticks that are round as shown. */
export function valueAxis({ series, band = [] }: ChartContent, unit: Scale) {
  let min = Math.min(...band.map((step) => step.min))
  let max = Math.max(...band.map((step) => step.max))
  for (const { points } of series)
    for (const { y, spread } of points) {
      const low = spread ? spread.min : y
      const high = spread ? spread.max : y
      if (low < min) min = low
      if (high > max) max = high
    }

  const { factor, offset } = unit
  const finest = 10 ** -unit.decimals[1] / factor
  const room = Math.max((max - min) * HEADROOM, 2 * finest)
  const ends = [min - room, max + room]
  const scale = scaleLinear().domain(ends.map((end) => end * factor + offset))
  const few = scale.ticks(3)
  const shown = few.length < 3 ? scale.ticks(5) : few
  return {
    ends,
    decimals: Math.max(
      ...shown.map((tick) => String(tick).split('.')[1]?.length ?? 0)
    ),
    ticks: shown
      .map((tick) => ({ shown: tick, stored: (tick - offset) / factor }))
      .filter((tick) => tick.shown >= 0 || min < 0),
  }
}

export const dateTicks = ({ from, to }: Span, count: number) =>
  scaleUtc()
    .domain([from * millisecondsInDay, to * millisecondsInDay])
    .ticks(count)
    .map((date) => date.getTime() / millisecondsInDay)
    // A span that ends at midnight has no part of the day after.
    .filter((x) => x < to)

export const dayTicks = ({ from, to }: Span, count: number) =>
  scaleLinear().domain([from, to]).ticks(count).filter(Number.isInteger)

export interface Label {
  readonly text: string
  /** The place that it names. */
  readonly x: number
  readonly left: number
  readonly width: number
}

const LABEL_GAP = 6

const collide = (a: Label, b: Label) =>
  a.left < b.left + b.width + LABEL_GAP && b.left < a.left + a.width + LABEL_GAP

/** Every label, or every second, third and so on: as many as have room. */
export function spaced(labels: readonly Label[], stride = 1): Label[] {
  const kept = labels.filter((_, index) => index % stride === 0)
  const isCrowded = kept.some((a) => kept.some((b) => a !== b && collide(a, b)))
  return isCrowded ? spaced(labels, stride + 1) : kept
}

/** Gives each label the first row in which it has room. */
export function stacked(labels: readonly Label[]) {
  const rows: Label[][] = []
  return labels.map((label) => {
    let row = 0
    while (rows[row]?.some((other) => collide(label, other))) row++
    rows[row] = [...(rows[row] ?? []), label]
    return { ...label, row }
  })
}
