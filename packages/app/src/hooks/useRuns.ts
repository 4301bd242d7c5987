import type { Plant } from '@fanleaf/shared/plant/schema'
import { touchesLifeOf } from '@fanleaf/shared/sensor/stay'
import { queryKeys } from '@/hooks/query-keys'
import { useOutline } from '@/hooks/useOutline'
import { useRead } from '@/hooks/useRead'
import { listRuns } from '@/services/runs/list-runs'
import { listSensedRuns } from '@/services/runs/list-sensed-runs'

/** The plants' runs. Sensor hours can be many, so they follow the entries. */
export function useRuns(plants: readonly Plant[]) {
  const ids = plants.map(({ id }) => id)
  const hasSensors = useOutline().sensorImports.some((source) =>
    plants.some((plant) => touchesLifeOf(plant, source))
  )
  const plain = useRead(queryKeys.runs(ids), listRuns(ids))
  const sensed = useRead(queryKeys.sensedRuns(ids), listSensedRuns(ids), {
    enabled: hasSensors && plain.isSuccess,
  })
  return hasSensors && !sensed.isPending ? sensed : plain
}
