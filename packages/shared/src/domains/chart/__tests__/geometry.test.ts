import fc from 'fast-check'
import { expect, test } from 'vitest'
import { scaleOf } from '../../units/quantities'
import { dayTicks } from '../axes'
import { geometryOf } from '../geometry'
import { nearestTo } from '../nearest'
import { HOUR } from '../position'
import { thinned } from '../thin'
import { aFrame, chartOf } from './support'

const lineOf = (...pairs) => ({
  look: 'solid',
  points: pairs.map(([x, y]) => ({ x, y })),
})

test('five readings over three weeks are five points over the band', () => {
  const { curves, band, plot, pixelOf } = geometryOf(chartOf(), aFrame())
  const [{ marks }] = curves
  const dayWidth = (plot.right - plot.left) / 28
  const daysIn = (x) => (x - plot.left) / dayWidth
  const near = (values) => values.map((value) => expect.closeTo(value))
  const heights = (...temps) => near(temps.map((y) => pixelOf({ x: 0, y }).y))

  expect(marks.map(({ x }) => daysIn(x) - 8 * HOUR)).toEqual(
    near([6, 9, 16, 23, 27])
  )
  expect(marks.map(({ light }) => light)).toEqual([
    'green',
    'green',
    'amber',
    'green',
    'red',
  ])
  expect(band.map(({ right }) => daysIn(right))).toEqual(near([1, 22, 28]))
  expect(band.map(({ top }) => top)).toEqual(heights(25, 28, 26))
  expect(band.map(({ bottom }) => bottom)).toEqual(heights(20, 22, 20))
  expect(
    marks.map(({ x, y }) =>
      band.some(
        (b) => x >= b.left && x < b.right && y >= b.top && y <= b.bottom
      )
    )
  ).toEqual([true, true, false, true, false])
})

test('ticks are round in the unit shown', () => {
  const unit = scaleOf('temp', { tempUnit: 'F' })
  const { valueTicks, pixelOf } = geometryOf(chartOf(), aFrame({ unit }))
  expect(valueTicks.map(({ text }) => text)).toEqual(['70', '75', '80'])
  expect(valueTicks[1].y).toBeCloseTo(pixelOf({ x: 0, y: 23.8889 }).y)
})

test('an axis of day numbers has whole ticks, also before day 1', () => {
  const frame = aFrame({ ticksOver: dayTicks, tickLabel: String })
  const { timeTicks } = geometryOf(
    { series: [lineOf([-1, 20], [1.5, 22])] },
    frame
  )
  expect(timeTicks.map(({ text }) => text)).toEqual(['-1', '0', '1'])
})

test('20,000 points are thinned to the width, and keep their spikes as marks', () => {
  const points = Array.from({ length: 20_000 }, (_, at) => ({
    x: at / 400,
    y: 24 + Math.sin(at),
  }))
  points[7001].y = 45
  points[7002].y = -5
  const [{ lines, marks }] = geometryOf(
    { series: [{ look: 'solid', points }] },
    aFrame()
  ).curves
  expect(lines[0].length).toBeLessThan(2 * 326)
  for (const dots of [lines[0], marks])
    expect(dots.map(({ index }) => index)).toEqual(
      expect.arrayContaining([0, 7001, 7002, 19_999])
    )
})

const anyPoints = fc
  .array(fc.tuple(fc.nat(3000), fc.integer({ min: -100, max: 500 })), {
    minLength: 2,
    size: 'large',
  })
  .map((pairs) =>
    pairs
      .map(([x, y]) => ({ x: 20_000 + x / 10, y: y / 10 }))
      .sort((a, b) => a.x - b.x)
  )

test('thinning keeps both ends and every column’s extremes, in order', () => {
  fc.assert(
    fc.property(anyPoints, fc.integer({ min: 1, max: 40 }), (points, width) => {
      const extremes = (some) => {
        const columns = {}
        for (const { x, y } of some) {
          const [low = y, high = y] = columns[Math.floor(x / width)] ?? []
          columns[Math.floor(x / width)] = [Math.min(low, y), Math.max(high, y)]
        }
        return columns
      }
      const kept = thinned(points, width)
      expect(kept).toEqual([...new Set(kept)].sort((a, b) => a - b))
      expect([kept[0], kept.at(-1)]).toEqual([0, points.length - 1])
      expect(extremes(kept.map((index) => points[index]))).toEqual(
        extremes(points)
      )
    })
  )
})

test('at any width and text size, points stay in the plot and labels apart', () => {
  const frames = fc.record({
    width: fc.integer({ min: 250, max: 700 }),
    lineHeight: fc.integer({ min: 16, max: 32 }),
  })
  fc.assert(
    fc.property(anyPoints, frames, (points, frame) => {
      const markers = points
        .slice(0, 3)
        .map(({ x }) => ({ x, label: 'Flowering' }))
      const chart = geometryOf(
        { series: [{ look: 'solid', points }], markers },
        aFrame(frame)
      )
      const { left, right, top, bottom } = chart.plot
      const isInside = ({ x, y }) =>
        x >= left && x <= right && y > top && y < bottom
      expect(chart.curves[0].lines[0].every(isInside)).toBe(true)
      expect(chart.valueTicks.length).toBeGreaterThan(1)

      const labels = [...chart.timeTicks, ...chart.markers]
      for (const a of labels) {
        expect(a.left).toBeGreaterThanOrEqual(0)
        expect(a.left + a.width).toBeLessThan(frame.width + 0.01)
        expect(
          labels.filter(
            (b) =>
              a.row === b.row && b.left >= a.left && b.left < a.left + a.width
          )
        ).toEqual([a])
      }
    })
  )
})

test.each([0, 24])(
  'equal readings of %d at one moment sit in the middle',
  (y) => {
    const { curves, plot } = geometryOf(
      { series: [lineOf([5, y], [5, y])] },
      aFrame()
    )
    expect(curves[0].marks[0].x).toBeCloseTo((plot.left + plot.right) / 2)
    expect(curves[0].marks[0].y).toBeCloseTo((plot.top + plot.bottom) / 2)
  }
)

const hours = (fromDay, count) =>
  Array.from({ length: count }, (_, at) => ({
    x: fromDay + at * HOUR,
    y: 24,
    spread: { min: 23, max: 25 },
  }))

test('an envelope keeps a spike within an hour, and breaks where hours are missing', () => {
  const points = [...hours(0, 1000), ...hours(60, 1000)]
  points[501].spread = { min: 2, max: 41 }
  const { curves, pixelOf, plot } = geometryOf(
    { series: [{ look: 'envelope', points }] },
    aFrame()
  )
  const [{ envelopes, lines }] = curves
  const peak = Math.min(...envelopes[0].map(({ top }) => top))
  expect(lines.map((days) => days.length)).toEqual([42, 42])
  expect(peak).toBe(pixelOf({ x: 0, y: 41 }).y)
  expect(peak).toBeGreaterThan(plot.top)
  expect(Math.max(...envelopes[0].map(({ bottom }) => bottom))).toBe(
    pixelOf({ x: 0, y: 2 }).y
  )
})

test('a finger near a typed point gets it, although a sensor’s line is nearer', () => {
  const series = [
    lineOf([5, 24.1]),
    { look: 'envelope', points: hours(0, 240) },
  ]
  const { curves, pixelOf } = geometryOf({ series }, aFrame())
  const { x, y } = pixelOf({ x: 5.2, y: 24 })
  expect(nearestTo(curves, x, y)).toEqual({ series: 0, index: 0 })
  expect(nearestTo(curves, x + 60, y)).toMatchObject({ series: 1 })
})

test.each([
  [14, [20, 26]],
  [56, [23]],
])('over %d days, a sensor’s line runs through the means %j', (days, means) => {
  const points = hours(0, days * 24).map(({ x }, at) => ({
    x,
    y: at % 24 < 12 ? 20 : 26,
  }))
  const { curves, pixelOf } = geometryOf(
    { series: [{ look: 'envelope', points }] },
    aFrame()
  )
  expect([...new Set(curves[0].lines[0].map(({ y }) => y))]).toEqual(
    means.map((y) => pixelOf({ x: 0, y }).y)
  )
})
