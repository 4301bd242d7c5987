import { anyStored, anyUnits } from '@test/fixtures/arbitrary-values'
import { aPlant } from '@test/fixtures/records'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { DEFAULT_TARGETS } from '../defaults'
import { readTargetsDraft, targetsDraftOf } from '../draft'
import { rangeFor, rangesOf } from '../lookup'

const ends = ({ min, max }) => `${min}–${max}`

test.each([
  ['seedling', '20–25 65–75 0.4–0.8 0.4–0.8 10–20'],
  ['vegetative', '22–28 55–70 0.8–1.2 0.8–1.6 20–40'],
  ['flowering', '20–26 40–55 1–1.5 1.2–2.2 30–45'],
])('the defaults for %s are %s', (phase, row) => {
  const range = (metric, medium) =>
    ends(rangeFor(DEFAULT_TARGETS, metric, phase, medium))
  expect(
    ['temp', 'rh', 'vpd', 'ec', 'dli']
      .map((metric) => range(metric, 'coco'))
      .join(' ')
  ).toBe(row)
  expect(
    ['soil', 'coco', 'hydro'].map((medium) => range('ph', medium))
  ).toEqual(['6–7', '5.5–6.5', '5.5–6.5'])
})

test('a day takes the range of its phase, from the start of that day', () => {
  const plant = aPlant({
    since: {
      vegetative: '2026-03-15',
      flowering: '2026-04-05',
      harvested: '2026-06-07',
    },
  })
  const rangeOn = rangesOf(DEFAULT_TARGETS, plant, 'soil')
  expect(
    ['03-14', '03-15', '04-04', '04-05', '06-07'].map((day) =>
      ends(rangeOn('dli', `2026-${day}`))
    )
  ).toEqual(['10–20', '20–40', '20–40', '30–45', '30–45'])
})

describe('the targets form', () => {
  const save = (typed, units = {}) =>
    readTargetsDraft(
      { ...targetsDraftOf(DEFAULT_TARGETS), ...typed },
      DEFAULT_TARGETS,
      { ...STORED_UNITS, ...units }
    )

  test('changes nothing when any target is opened and saved in any units', () => {
    const anyTarget = fc.constantFrom(...DEFAULT_TARGETS).chain((target) =>
      fc
        .uniqueArray(anyStored(target.metric), { minLength: 2, maxLength: 2 })
        .map((values) => ({
          ...target,
          min: Math.min(...values),
          max: Math.max(...values),
        }))
    )
    fc.assert(
      fc.property(anyTarget, anyUnits, (target, units) => {
        expect(
          readTargetsDraft(targetsDraftOf([target]), [target], units)
        ).toEqual({ value: [], problems: {} })
      })
    )
  })

  test('gives only what was edited, in stored units', () => {
    const typed = {
      'seedling.any.temp.max': '86',
      'flowering.coco.ph.min': '5,8',
    }
    expect(save(typed, { tempUnit: 'F' }).value).toMatchObject([
      { phase: 'seedling', metric: 'temp', min: 20, max: 30 },
      { phase: 'flowering', medium: 'coco', metric: 'ph', min: 5.8, max: 6.5 },
    ])
  })

  test.each([
    ['75', 'minNotBelowMax'],
    ['80', 'minNotBelowMax'],
    ['-1', 'outOfBounds'],
    ['', 'required'],
  ])('refuses a lowest humidity of "%s" as %s', (text, code) => {
    const key = 'seedling.any.rh.min'
    expect(save({ [key]: text })).toMatchObject({
      value: undefined,
      problems: { [key]: { code } },
    })
  })
})
