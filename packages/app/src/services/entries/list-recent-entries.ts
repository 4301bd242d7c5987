import { newestFirst } from '@fanleaf/shared/calendar/moment'
import { effectPacer } from '@fanleaf/shared/common/pace'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

const ENTRIES_PER_PLANT = 100

/**
 * What a grow's entry form takes its suggestions from, newest first. Other
 * plants add their last watering, so that a new grow knows the products too.
 */
export const listRecentEntries = Effect.fnUntraced(function* (growId: string) {
  const diary = yield* DiaryRepository
  const { plants, digests } = yield* diary.getOutline
  const isOwn = (plant: Plant) => plant.growId === growId && isRunning(plant)
  const recent: Entry[] = []
  // These come first: the form is drawn while they are on their way.
  for (const { id } of plants.filter(isOwn))
    recent.push(...(yield* diary.listEntries(id)).slice(0, ENTRIES_PER_PLANT))

  const pace = effectPacer()
  for (const { id } of plants.filter((plant) => !isOwn(plant))) {
    yield* pace
    const lastWatering = digests.get(id)?.lastWatering
    if (lastWatering) recent.push(lastWatering)
  }
  return newestFirst(recent, ({ at }) => at)
})
