import { sensorLogs } from '@fanleaf/shared/sensor/merge'
import type { SensorImport } from '@fanleaf/shared/sensor/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

/** A grow's imports, or those wanted, merged into one log per sensor. */
export const listSensorLogs = Effect.fnUntraced(function* (
  growId: string,
  isWanted: (source: SensorImport) => boolean = () => true
) {
  const diary = yield* DiaryRepository
  const imports = (yield* diary.getOutline).sensorImports.filter(
    (source) => source.growId === growId && isWanted(source)
  )
  const hours = yield* Effect.forEach(imports, ({ id }) =>
    diary.listSensorHours(id)
  )
  return sensorLogs(imports, hours.flat())
})
