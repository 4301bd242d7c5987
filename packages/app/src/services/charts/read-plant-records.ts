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
  const { plants, sensorImports } = yield* diary.getOutline
  const plant = plants.find(({ id }) => id === plantId)
  if (!plant) return { entries: [], logs: [] }
  const formerGrowIds = (plant.moves ?? []).map((move) => move.fromGrowId)
  const logs: PlantRecords['logs'][number][] = []
  for (const growId of new Set([plant.growId, ...formerGrowIds])) {
    const ofGrow = yield* listSensorLogs(growId, (source) =>
      touchesLifeOf(plant, source)
    )
    for (const log of ofGrow) {
      const isElsewhere = sensorImports.some(
        (one) =>
          one.growId === growId && one.sensor === log.sensor && one.isElsewhere
      )
      logs.push({ ...log, growId, isElsewhere })
    }
  }
  return { entries: yield* diary.listEntries(plantId), logs }
})
