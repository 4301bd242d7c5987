import { dayOf } from '@fanleaf/shared/calendar/moment'
import { roundsOf } from '@fanleaf/shared/entry/rounds'
import { growIdOn, hasStoodIn } from '@fanleaf/shared/plant/history'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

/** The readings taken in a grow, also of plants that have since moved on. */
export const listGrowReadings = Effect.fnUntraced(function* (growId: string) {
  const diary = yield* DiaryRepository
  const outline = yield* diary.getOutline
  const grow = outline.grows.find(({ id }) => id === growId)
  const plants = outline.plants.filter((plant) => hasStoodIn(plant, growId))
  const diaries = yield* Effect.forEach(plants, (plant) =>
    Effect.map(diary.listEntries(plant.id), (entries) => ({
      plant,
      entries: entries.filter(
        ({ at }) => growIdOn(plant, dayOf(at)) === growId
      ),
    }))
  )
  return grow ? roundsOf(diaries, grow.medium) : []
})
