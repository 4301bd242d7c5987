import type { PlantRecords } from '@fanleaf/shared/chart/plant-chart'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { listPlantLogs } from '@/services/sensors/list-plant-logs'

/** All that a plant's charts draw on. */
export const readPlantRecords = Effect.fnUntraced(function* (plantId: string) {
  const diary = yield* DiaryRepository
  const { plants } = yield* diary.getOutline
  const logs = yield* listPlantLogs(plants.filter(({ id }) => id === plantId))
  const entries = yield* diary.listEntries(plantId)
  return { entries, logs } satisfies PlantRecords
})
