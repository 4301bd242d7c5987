import type { Run } from '@fanleaf/shared/run/run'
import { rangesOf } from '@fanleaf/shared/target/lookup'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

/** The runs of those plants, in the order asked for and without sensor hours. */
export const listRuns = Effect.fnUntraced(function* (
  plantIds: readonly string[]
) {
  const diary = yield* DiaryRepository
  const { grows, plants, targets } = yield* diary.getOutline
  const runs: Run[] = []
  for (const plantId of plantIds) {
    const plant = plants.find(({ id }) => id === plantId)
    const grow = grows.find(({ id }) => id === plant?.growId)
    if (!plant || !grow) continue
    runs.push({
      plant,
      rangeOn: rangesOf(targets, plant, grow.medium),
      entries: yield* diary.listEntries(plantId),
      sensors: [],
    })
  }
  return runs
})
