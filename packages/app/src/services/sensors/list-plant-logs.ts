import type { Plant } from '@fanleaf/shared/plant/schema'
import type { GrowLog } from '@fanleaf/shared/sensor/merge'
import type { SensorImport } from '@fanleaf/shared/sensor/schema'
import { touchesLifeOf } from '@fanleaf/shared/sensor/stay'
import * as Effect from 'effect/Effect'
import { getOutline } from '@/services/diary/get-outline'
import { listSensorLogs } from '@/services/sensors/list-sensor-logs'

/** The logs that reach into those plants' lives, their present grows' first. */
export const listPlantLogs = Effect.fnUntraced(function* (
  plants: readonly Plant[],
  isWanted: (source: SensorImport) => boolean = () => true
) {
  const isNeeded = (source: SensorImport) =>
    isWanted(source) && plants.some((plant) => touchesLifeOf(plant, source))
  const needed = (yield* getOutline).sensorImports.filter(isNeeded)
  const growIds = new Set([...plants, ...needed].map(({ growId }) => growId))
  const logs: GrowLog[] = []
  for (const growId of growIds)
    for (const log of yield* listSensorLogs(growId, isNeeded)) {
      const isElsewhere = needed.some(
        (one) =>
          one.growId === growId && one.sensor === log.sensor && one.isElsewhere
      )
      logs.push({ ...log, growId, isElsewhere })
    }
  return logs
})
