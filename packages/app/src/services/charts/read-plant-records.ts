import type { PlantRecords } from '@fanleaf/shared/chart/plant-chart'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { listSensorLogs } from '@/services/sensors/list-sensor-logs'

/** All that a plant's charts draw on. */
export const readPlantRecords = Effect.fnUntraced(function* (plantId: string) {
  const diary = yield* DiaryRepository
  const plant = (yield* diary.getOutline).plants.find(
    ({ id }) => id === plantId
  )
  const growIds = plant
    ? [plant.growId, ...(plant.moves ?? []).map((move) => move.fromGrowId)]
    : []
  const logs = yield* Effect.forEach(new Set(growIds), (growId) =>
    Effect.map(listSensorLogs(growId, plant), (ofGrow) =>
      ofGrow.map((log) => ({ ...log, growId }))
    )
  )
  const entries = yield* diary.listEntries(plantId)
  return { entries, logs: logs.flat() } satisfies PlantRecords
})
