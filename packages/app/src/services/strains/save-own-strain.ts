import type { OwnStrainInput } from '@fanleaf/shared/strain/draft'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { stamp } from '@/services/diary/stamp'

/** A new name reaches the strain's plants in the same commit. */
export const saveOwnStrain = Effect.fnUntraced(function* (
  input: OwnStrainInput
) {
  const diary = yield* DiaryRepository
  const { id, updatedAt } = yield* stamp(input)
  const strain = { ...input, id, updatedAt }
  const plants = (yield* diary.getOutline).plants
    .filter((plant) => plant.strainId === id && plant.strainName !== input.name)
    .map((plant) => ({ ...plant, strainName: input.name, updatedAt }))
  yield* diary.commit({ put: { ownStrains: [strain], plants } })
  return strain
})
