import type { Sensor } from '@fanleaf/shared/sensor/draft'
import type {
  PreviewSensor,
  SensorPreview,
} from '@fanleaf/shared/sensor/preview'
import { importRecords } from '@fanleaf/shared/sensor/records'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { stamp } from '@/services/diary/stamp'
import { removeImport } from '@/services/sensors/remove-import'

/** Stores one sensor of a file in one commit. False if it was cancelled. */
export const importSensorLog = Effect.fnUntraced(function* (
  preview: SensorPreview,
  readings: PreviewSensor,
  destination: Sensor & { growId: string },
  isCancelled: () => boolean,
  onProgress: (share: number) => void
) {
  const diary = yield* DiaryRepository
  const { id, createdAt } = yield* stamp({})
  const { sensorImport, sensorHours } = importRecords(preview, readings, {
    ...destination,
    id,
    now: createdAt,
  })
  yield* diary.commit(
    { put: { sensorImports: [sensorImport], sensorHours } },
    onProgress
  )
  if (!isCancelled()) return true
  // A commit can't stop halfway, so it is taken back.
  yield* removeImport(id)
  return false
})
