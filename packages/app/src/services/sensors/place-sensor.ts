import type { Sensor } from '@fanleaf/shared/sensor/draft'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'

/** Notes on all of a sensor's imports whether it hangs with the plants. */
export const placeSensor = Effect.fnUntraced(function* ({
  growId,
  name,
  isElsewhere,
}: Sensor & { growId: string }) {
  const diary = yield* DiaryRepository
  const updatedAt = yield* now
  const sensorImports = (yield* diary.getOutline).sensorImports
    .filter((source) => source.growId === growId && source.sensor === name)
    .map((source) => ({ ...source, isElsewhere, updatedAt }))
  yield* diary.commit({ put: { sensorImports } })
})
