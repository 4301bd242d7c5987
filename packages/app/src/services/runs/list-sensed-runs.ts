import { type Run, sensorsBeside } from '@fanleaf/shared/run/run'
import * as Effect from 'effect/Effect'
import { listRuns } from '@/services/runs/list-runs'
import { listPlantLogs } from '@/services/sensors/list-plant-logs'

/** The runs of those plants, with the hours of the sensors that hung with them. */
export const listSensedRuns = Effect.fnUntraced(function* (
  plantIds: readonly string[]
) {
  const runs = yield* listRuns(plantIds)
  const logs = yield* listPlantLogs(
    runs.map(({ plant }) => plant),
    (source) => !source.isElsewhere
  )
  return runs.map(
    (run): Run => ({ ...run, sensors: sensorsBeside(run.plant, logs) })
  )
})
