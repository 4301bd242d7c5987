import type { PlantRecords } from '@fanleaf/shared/chart/plant-chart'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { listSensorLogs } from '@/services/sensors/list-sensor-logs'

/** All that a plant's charts draw on. */
export const readPlantRecords = Effect.fnUntraced(function* (plantId: string) {
  const diary = yield* DiaryRepository
  const growIds = (yield* diary.getOutline).plants
    .filter(({ id }) => id === plantId)
    .flatMap(({ growId, moves = [] }) => [
      growId,
      ...moves.map((move) => move.fromGrowId),
    ])
  const logs = yield* Effect.forEach(new Set(growIds), (growId) =>
    Effect.map(listSensorLogs(growId), (ofGrow) =>
      ofGrow.map((log) => ({ ...log, growId }))
    )
  )
  const entries = yield* diary.listEntries(plantId)
  return { entries, logs: logs.flat() } satisfies PlantRecords
})
