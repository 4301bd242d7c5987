import { sensorLogs } from '@fanleaf/shared/sensor/merge'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

/** A grow's imports, merged into one log of hours per sensor. */
export const listSensorLogs = Effect.fnUntraced(function* (growId: string) {
  const diary = yield* DiaryRepository
  const imports = (yield* diary.getOutline).sensorImports.filter(
    (source) => source.growId === growId
  )
  const hours = yield* Effect.forEach(imports, ({ id }) =>
    diary.listSensorHours(id)
  )
  return sensorLogs(imports, hours.flat())
})
