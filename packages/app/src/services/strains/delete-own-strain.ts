import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'
import { commitRemoval } from '@/services/recovery/commit-removal'

/** Its plants lose the link and keep the name. */
export const deleteOwnStrain = Effect.fnUntraced(function* (id: string) {
  const diary = yield* DiaryRepository
  const updatedAt = yield* now
  const plants = (yield* diary.getOutline).plants
    .filter((plant) => plant.strainId === id)
    .map((plant) => ({ ...plant, strainId: undefined, updatedAt }))
  yield* commitRemoval({
    remove: { ownStrains: [id], favorites: [id], strainNotes: [id] },
    put: { plants },
  })
})
