import { periodOf } from '@fanleaf/shared/chart/period'
import { plantChartOf, recordsIn } from '@fanleaf/shared/chart/plant-chart'
import { reportOn } from '@fanleaf/shared/diary/plant-report'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import * as Effect from 'effect/Effect'
import { expect, test } from 'vitest'
import { readPlantRecords } from '@/services/charts/read-plant-records'

test.each([
  ['with the plants is judged', false, 100],
  ['elsewhere is drawn and not judged', true, undefined],
])('a sensor that hangs %s', async (_, isElsewhere, percentInRange) => {
  const [grow, plant, today] = [aGrow(), aPlant(), '2026-03-11']
  const diary = aDiary({
    grows: [grow],
    plants: [plant],
    ...aSensorLog({
      from: '2026-03-10T08:00',
      hours: 3,
      climateAt: () => ({ temp: 22, rh: 70 }),
      isElsewhere,
    }),
  })
  const records = await Effect.runPromise(
    Effect.provide(readPlantRecords(plant.id), memoryRepository(diary).layer)
  )
  const report = reportOn({ ...diary, digests: new Map() }, grow, plant, today)
  const shown = recordsIn(records, plant, periodOf(report, 'all', today))
  expect(
    plantChartOf(report, shown, 'temp', diary.settings).tracks
  ).toMatchObject([{ stats: { mean: 22, percentInRange } }])
})
