import type { Recipe } from '@fanleaf/shared/recipe/schema'
import * as Effect from 'effect/Effect'
import { commitRemoval } from '@/services/recovery/commit-removal'

export const deleteRecipe = (recipe: Recipe) =>
  Effect.as(commitRemoval({ remove: { recipes: [recipe.id] } }), recipe)
