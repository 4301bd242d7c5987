import { expect, test } from 'vitest'
import { takenAt } from '../taken-at'

const now = '2026-04-10T12:00:00.000+02:00'

test('a picture keeps the clock face that it was taken at', () => {
  const DateTimeOriginal = '2026:04:03 23:30:05'
  expect(takenAt({ DateTimeOriginal }, now)).toMatch(/^2026-04-03T23:30:05/)
  expect(takenAt({ DateTimeOriginal, OffsetTimeOriginal: '-10:00' }, now)).toBe(
    '2026-04-03T23:30:05.000-10:00'
  )
  expect(
    takenAt({ DateTimeOriginal, OffsetTimeOriginal: '   :  ' }, now)
  ).toMatch(/^2026-04-03T23:30:05/)
})

test.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2026:02:30 10:00:00',
  '2026:04:12 10:00:00',
  42,
])('%j suggests no date', (DateTimeOriginal) => {
  expect(takenAt({ DateTimeOriginal }, now)).toBeUndefined()
})
