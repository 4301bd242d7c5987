import { roundsOf } from '@fanleaf/shared/entry/rounds'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

export const listGrowReadings = Effect.fnUntraced(function* (growId: string) {
  const diary = yield* DiaryRepository
  const plants = (yield* diary.getOutline).plants.filter(
    (plant) => plant.growId === growId
  )
  const diaries = yield* Effect.forEach(plants, (plant) =>
    Effect.map(diary.listEntries(plant.id), (entries) => ({ plant, entries }))
  )
  return roundsOf(diaries)
})
