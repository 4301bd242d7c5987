import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'
import { commitRemoval } from '@/services/recovery/commit-removal'

export const setFavorite = Effect.fnUntraced(function* (wish: {
  strainId: string
  isFavorite: boolean
}) {
  const diary = yield* DiaryRepository
  const { strainId } = wish
  const addedAt = yield* now
  yield* wish.isFavorite
    ? diary.commit({
        put: { favorites: [{ strainId, addedAt, updatedAt: addedAt }] },
      })
    : commitRemoval({ remove: { favorites: [strainId] } })
})
