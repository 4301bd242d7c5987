import { newestFirst } from '@fanleaf/shared/calendar/moment'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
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
  const recent: Entry[] = []
  for (const plant of plants) {
    const lastWatering = digests.get(plant.id)?.lastWatering
    if (plant.growId === growId && isRunning(plant)) {
      const entries = yield* diary.listEntries(plant.id)
      recent.push(...entries.slice(0, ENTRIES_PER_PLANT))
    } else if (lastWatering) recent.push(lastWatering)
  }
  return newestFirst(recent, ({ at }) => at)
})
