import type { Recipe } from '@fanleaf/shared/recipe/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

export const deleteRecipe = (recipe: Recipe) =>
  DiaryRepository.use((diary) =>
    Effect.as(diary.commit({ remove: { recipes: [recipe.id] } }), recipe)
  )
