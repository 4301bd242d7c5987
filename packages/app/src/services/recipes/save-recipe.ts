import type { Unstamped } from '@fanleaf/shared/common/fields'
import type { Recipe } from '@fanleaf/shared/recipe/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { stamp } from '@/services/diary/stamp'

export const saveRecipe = Effect.fnUntraced(function* (
  input: Unstamped<Recipe>
) {
  const diary = yield* DiaryRepository
  const { id, updatedAt } = yield* stamp(input)
  yield* diary.commit({ put: { recipes: [{ ...input, id, updatedAt }] } })
})
