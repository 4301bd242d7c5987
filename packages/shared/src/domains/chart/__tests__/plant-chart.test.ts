import {
  aChartedPlant,
  aClimate,
  withSensors,
} from '@test/fixtures/chart-diary'
import { aGrow, anEntry } from '@test/fixtures/records'
import { describe, expect, test } from 'vitest'
import { leafOffsetsIn } from '../plant-chart'
import { momentAtX } from '../position'
import { chartOf } from './support'

const dayAt = (x) => momentAtX(x).slice(0, 10)
const stepsOf = ({ band }) =>
  band.map(({ from, min, max }) => [dayAt(from), min, max])
const valuesOf = ({ series }) =>
  series.map(({ points }) => points.map(({ y }) => y))

describe('the range', () => {
  test.each([
    [2, '2026-03-28'],
    [4, '2026-03-14'],
    [8, '2026-03-01'],
    ['all', '2026-03-01'],
  ])('%s starts on %s, and never before germination', (range, first) => {
    expect(chartOf({ range }).span).toMatchObject({ first, last: '2026-04-10' })
  })

  test('holds the whole of its first and last day', () => {
    const entries = ['03-27T23:59', '03-28T00:00', '04-10T23:59'].map(
      (time, index) =>
        aClimate('', 20 + index, { at: `2026-${time}:00.000-10:00` })
    )
    expect(valuesOf(chartOf({ range: 2, entries }))).toEqual([[21, 22]])
  })

  test.each([
    { since: { harvested: '2026-04-12' } },
    { ended: { date: '2026-04-12', reason: 'male' } },
  ])('counts back from the last day of a finished plant: %j', (end) => {
    const chart = chartOf({
      plants: [aChartedPlant(end)],
      range: 2,
      today: '2026-08-01',
    })
    expect(chart.span).toMatchObject({
      first: '2026-03-30',
      last: '2026-04-12',
    })
    expect(valuesOf(chart)).toEqual([[21.6, 24.5, 27]])
  })

  test('keeps each reading on its own day after a flight west', () => {
    const entries = [
      aClimate('', 27, { at: '2026-04-05T01:00:00.000+12:00' }),
      aClimate('', 27.5, { at: '2026-04-04T20:00:00.000-10:00' }),
    ]
    expect(
      chartOf({ entries, today: '2026-04-04' }).series[0].points
    ).toMatchObject([
      { y: 27.5, light: 'green' },
      { y: 27, light: 'red' },
    ])
  })
})

test('the band steps at each phase change', () => {
  expect(stepsOf(chartOf({ range: 'all' }))).toEqual([
    ['2026-03-01', 20, 25],
    ['2026-03-15', 22, 28],
    ['2026-04-05', 20, 26],
  ])
})

describe('a moved plant', () => {
  const moves = [
    {
      date: '2026-04-01',
      fromGrowId: 'box',
      fromGrowName: 'Box',
      fromMedium: 'coco',
    },
  ]
  const moved = {
    grows: [aGrow(), aGrow({ id: 'box', medium: 'coco' })],
    plants: [aChartedPlant({ moves })],
  }

  test('has a step in its pH band where the medium changes', () => {
    const entries = ['03-31T23:59', '04-01T00:00'].map((time) =>
      anEntry({ at: `2026-${time}:00.000+02:00`, ph: 5.6 })
    )
    const chart = chartOf({ ...moved, entries, metric: 'ph', range: 2 })
    expect(stepsOf(chart).slice(0, 2)).toEqual([
      ['2026-03-28', 5.5, 6.5],
      ['2026-04-01', 6, 7],
    ])
    expect(chart.series[0].points).toMatchObject([
      { light: 'green' },
      { light: 'red' },
    ])
  })

  test('shows the sensors of the grow it stood in at the time', () => {
    const temps = (before, after) => ({
      '2026-03-31T23': [before, before, before],
      '2026-04-01T00': [after, after, after],
    })
    const sensors = withSensors(
      { sensor: 'Govee', growId: 'tent', temps: temps(10, 11) },
      { sensor: 'Govee', growId: 'box', temps: temps(20, 21) }
    )
    expect(valuesOf(chartOf({ ...moved, ...sensors, entries: [] }))).toEqual([
      [11],
      [20],
    ])
  })
})

describe('sensors', () => {
  test('show within the plant’s lifetime only', () => {
    const temps = {
      '2026-02-28T23': [1, 1, 1],
      '2026-03-01T00': [2, 2, 2],
      '2026-04-08T23': [3, 3, 3],
      '2026-04-09T00': [4, 4, 4],
    }
    const chart = chartOf({
      ...withSensors({ sensor: 'Top', temps }),
      plants: [aChartedPlant({ since: { harvested: '2026-04-08' } })],
      entries: [],
      range: 'all',
    })
    expect(valuesOf(chart)).toEqual([[2, 3]])
  })

  test('blend neither with each other nor with typed readings', () => {
    const temps = {
      '2026-04-01T03': [18, 20, 23, 1],
      '2026-04-01T04': [22, 24, 31, 3],
    }
    const sensors = withSensors(
      { sensor: 'Top', temps },
      { sensor: 'Top', temps },
      { sensor: 'Floor', temps: { '2026-04-01T03': [15, 16, 17] } }
    )
    expect(chartOf(sensors).series).toMatchObject([
      { source: 'typed', stats: { min: 21.6, max: 27, percentInRange: 60 } },
      {
        source: { sensor: 'Top' },
        stats: { min: 18, mean: 23, max: 31, percentInRange: 50 },
      },
      {
        source: { sensor: 'Floor' },
        stats: { min: 15, mean: 16, max: 17, percentInRange: 0 },
      },
    ])
  })
})

test.each([
  ['ph', 6.4, 5],
  ['ec', 1.2, 3],
])(
  'runoff %s has a curve of its own, and is not judged',
  (metric, input, runoff) => {
    const at = '2026-04-01T08:00:00.000+02:00'
    const entries = [
      anEntry({ at, ph: 6.4, ec: 1.2, runoffPh: 5, runoffEc: 3 }),
    ]
    expect(chartOf({ metric, entries }).series).toMatchObject([
      { source: 'typed', stats: { mean: input, percentInRange: 100 } },
      { source: 'runoff', stats: { mean: runoff, percentInRange: undefined } },
    ])
  }
)

test('one reading off in a thousand is not 100 % in range', () => {
  const entries = Array.from({ length: 1000 }, (_, index) =>
    aClimate('2026-04-01', index ? 24 : 40)
  )
  expect(chartOf({ entries }).series[0].stats).toEqual({
    min: 24,
    mean: 24.016,
    max: 40,
    percentInRange: 99,
  })
})

test('leaf offsets are those of the entries and imports in view', () => {
  const sensors = withSensors(
    {
      sensor: 'Top',
      leafOffsetC: -3,
      temps: { '2026-03-02T03': [20, 20, 20] },
    },
    { sensor: 'Top', leafOffsetC: -2, temps: { '2026-04-01T03': [20, 20, 20] } }
  )
  const entries = [
    aClimate('2026-04-01', 24, { leafOffsetC: -1 }),
    aClimate('2026-04-02', 24),
  ]
  const { series } = chartOf({ ...sensors, entries })
  expect(leafOffsetsIn(series, sensors.sensorImports)).toEqual([-1, -2])
})
