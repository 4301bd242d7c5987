import { hasStoodIn } from '@fanleaf/shared/plant/history'
import { type Run, sensorsBeside } from '@fanleaf/shared/run/run'
import type { SensorLog } from '@fanleaf/shared/sensor/merge'
import * as Effect from 'effect/Effect'
import { getOutline } from '@/services/diary/get-outline'
import { listRuns } from '@/services/runs/list-runs'
import { listSensorLogs } from '@/services/sensors/list-sensor-logs'

/** The runs of those plants, with the hours of the sensors that hung with them. */
export const listSensedRuns = Effect.fnUntraced(function* (
  plantIds: readonly string[]
) {
  const runs = yield* listRuns(plantIds)
  const logsByGrow = new Map<string, readonly SensorLog[]>()
  for (const { id } of (yield* getOutline).grows) {
    if (runs.some(({ plant }) => hasStoodIn(plant, id)))
      logsByGrow.set(
        id,
        yield* listSensorLogs(id, (source) => !source.isElsewhere)
      )
  }
  return runs.map(
    (run): Run => ({ ...run, sensors: sensorsBeside(run.plant, logsByGrow) })
  )
})
