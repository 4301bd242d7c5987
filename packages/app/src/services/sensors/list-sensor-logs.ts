import { dayOf } from '@fanleaf/shared/calendar/moment'
import { lastDayOf } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { sensorLogs } from '@fanleaf/shared/sensor/merge'
import type { SensorImport } from '@fanleaf/shared/sensor/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

const touchesLifeOf = (plant: Plant, { first, last }: SensorImport) =>
  dayOf(last) >= plant.germinationDate &&
  dayOf(first) <= (lastDayOf(plant) ?? dayOf(last))

/** A grow's imports, or those from a plant's lifetime, merged into one log per sensor. */
export const listSensorLogs = Effect.fnUntraced(function* (
  growId: string,
  plant?: Plant
) {
  const diary = yield* DiaryRepository
  const imports = (yield* diary.getOutline).sensorImports.filter(
    (source) =>
      source.growId === growId && (!plant || touchesLifeOf(plant, source))
  )
  const hours = yield* Effect.forEach(imports, ({ id }) =>
    diary.listSensorHours(id)
  )
  return sensorLogs(imports, hours.flat())
})
