import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { PlantRecords } from '@fanleaf/shared/chart/plant-chart'
import { lastDayOf } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import type { SensorImport } from '@fanleaf/shared/sensor/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { listSensorLogs } from '@/services/sensors/list-sensor-logs'

const touchesLifeOf = (plant: Plant, { first, last }: SensorImport) =>
  dayOf(last) >= plant.germinationDate &&
  dayOf(first) <= (lastDayOf(plant) ?? dayOf(last))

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
    Effect.map(
      listSensorLogs(
        growId,
        (source) => !!plant && touchesLifeOf(plant, source)
      ),
      (ofGrow) => ofGrow.map((log) => ({ ...log, growId }))
    )
  )
  const entries = yield* diary.listEntries(plantId)
  return { entries, logs: logs.flat() } satisfies PlantRecords
})
