import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import * as Effect from 'effect/Effect'
import { expect, test } from 'vitest'
import { listSensedRuns } from '@/services/runs/list-sensed-runs'

test.each([
  ['with the plants', false, 1],
  ['elsewhere', true, 0],
])('a run and a sensor that hangs %s', async (_, isElsewhere, count) => {
  const diary = aDiary({
    grows: [aGrow()],
    plants: [aPlant()],
    ...aSensorLog({ from: '2026-03-10T08:00', hours: 3, isElsewhere }),
  })
  const [run] = await Effect.runPromise(
    Effect.provide(listSensedRuns(['haze']), memoryRepository(diary).layer)
  )
  expect(run.sensors).toHaveLength(count)
})
