import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import * as Effect from 'effect/Effect'
import { expect, test } from 'vitest'
import { listPlantLogs } from '@/services/sensors/list-plant-logs'

test('a plant gets the logs of its own grows and lifetime', async () => {
  const move = { fromGrowId: 'box', fromGrowName: 'Box', fromMedium: 'soil' }
  const plant = aPlant({ moves: [{ ...move, date: '2026-03-15' }] })
  const imports = [
    { sensor: 'Box', growId: 'box' },
    { sensor: 'Shed', growId: 'shed' },
    { sensor: 'Earlier', from: '2025-03-10T08:00' },
    { sensor: 'Hall', isElsewhere: true },
  ].map((fields) =>
    aSensorLog({ from: '2026-03-10T08:00', hours: 3, ...fields })
  )
  const diary = aDiary({
    grows: ['tent', 'box', 'shed'].map((id) => aGrow({ id })),
    plants: [plant],
    sensorImports: imports.flatMap((each) => each.sensorImports),
    sensorHours: imports.flatMap((each) => each.sensorHours),
  })
  expect(
    await Effect.runPromise(
      Effect.provide(listPlantLogs([plant]), memoryRepository(diary).layer)
    )
  ).toMatchObject([
    { sensor: 'Hall', growId: 'tent', isElsewhere: true },
    { sensor: 'Box', growId: 'box', isElsewhere: false },
  ])
})
