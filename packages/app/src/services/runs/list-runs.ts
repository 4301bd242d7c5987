import { hasStoodIn } from '@fanleaf/shared/plant/history'
import { type Run, sensorsBeside, wasBeside } from '@fanleaf/shared/run/run'
import { type SensorLog, sensorLogs } from '@fanleaf/shared/sensor/merge'
import { rangesOf } from '@fanleaf/shared/target/lookup'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

/** The runs of those plants, in the order asked for. */
export const listRuns = Effect.fnUntraced(function* (
  plantIds: readonly string[]
) {
  const diary = yield* DiaryRepository
  const { grows, targets, sensorImports, ...outline } = yield* diary.getOutline
  const plants = plantIds.flatMap(
    (plantId) => outline.plants.find(({ id }) => id === plantId) ?? []
  )

  const logsByGrow = new Map<string, SensorLog[]>()
  for (const { id } of grows) {
    if (!plants.some((plant) => hasStoodIn(plant, id))) continue
    const imports = sensorImports.filter(({ growId }) => growId === id)
    const hours = yield* Effect.forEach(imports, (source) =>
      diary.listSensorHours(source.id)
    )
    const wanted = hours
      .flat()
      .filter((hour) => plants.some((plant) => wasBeside(plant, id, hour)))
    logsByGrow.set(id, sensorLogs(imports, wanted))
  }

  const runs: Run[] = []
  for (const plant of plants) {
    const grow = grows.find(({ id }) => id === plant.growId)
    if (!grow) continue
    runs.push({
      plant,
      rangeOn: rangesOf(targets, plant, grow.medium),
      entries: yield* diary.listEntries(plant.id),
      sensors: sensorsBeside(plant, logsByGrow),
    })
  }
  return runs
})
