import type { PlantInput } from '@fanleaf/shared/plant/draft'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { stamp } from '@/services/diary/stamp'

export const savePlant = Effect.fnUntraced(function* (input: PlantInput) {
  const diary = yield* DiaryRepository
  const plant = { ...input, ...(yield* stamp(input)) }
  yield* diary.savePlant(plant)
  return plant
})
