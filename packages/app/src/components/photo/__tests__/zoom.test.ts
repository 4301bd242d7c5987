import fc from 'fast-check'
import { expect, test } from 'vitest'
import { inFrame, WHOLE, zoomed } from '@/components/photo/zoom'

const offset = fc.integer({ min: -500, max: 500 })
const between = (min, max) => fc.double({ min, max, noNaN: true })

test('what lies under the fingers stays there', () => {
  const zooms = fc.record({ scale: between(1, 8), x: offset, y: offset })
  const points = fc.record({ x: offset, y: offset })
  fc.assert(
    fc.property(zooms, between(1.01, 20), points, (zoom, factor, focus) => {
      const next = zoomed(zoom, factor, focus)
      expect(next.scale).toBeLessThanOrEqual(8)
      for (const axis of ['x', 'y'])
        expect((focus[axis] - next[axis]) / next.scale).toBeCloseTo(
          (focus[axis] - zoom[axis]) / zoom.scale
        )
    })
  )
})

test('zooming out ends at the whole picture', () => {
  expect(zoomed({ scale: 2, x: 40, y: -9 }, 0.1, { x: 5, y: 5 })).toEqual(WHOLE)
})

test('a picture pans only as far as it overhangs its frame', () => {
  const frame = { width: 200, height: 400 }
  const landscape = { width: 2000, height: 1500 }
  const dragged = (scale) =>
    inFrame({ scale, x: 999, y: 999 }, frame, landscape)
  expect(dragged(2)).toEqual({ scale: 2, x: 100, y: 0 })
  expect(dragged(4)).toEqual({ scale: 4, x: 300, y: 100 })
})
