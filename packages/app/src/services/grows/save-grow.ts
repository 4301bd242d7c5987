import type { GrowInput } from '@fanleaf/shared/grow/draft'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { stamp } from '@/services/diary/stamp'

export const saveGrow = Effect.fnUntraced(function* (input: GrowInput) {
  const diary = yield* DiaryRepository
  const grow = { ...input, ...(yield* stamp(input)) }
  yield* diary.saveGrow(grow)
  return grow
})
