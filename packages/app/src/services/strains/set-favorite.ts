import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'

export const setFavorite = Effect.fnUntraced(function* (wish: {
  strainId: string
  isFavorite: boolean
}) {
  const diary = yield* DiaryRepository
  const { strainId } = wish
  const addedAt = yield* now
  yield* diary.commit(
    wish.isFavorite
      ? { put: { favorites: [{ strainId, addedAt, updatedAt: addedAt }] } }
      : { remove: { favorites: [strainId] } }
  )
})
