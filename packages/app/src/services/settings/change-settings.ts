import type { Settings } from '@fanleaf/shared/settings/schema'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'

export const changeSettings = Effect.fnUntraced(function* (
  fields: Partial<Settings>
) {
  const diary = yield* DiaryRepository
  yield* diary.commit({ settings: { ...fields, updatedAt: yield* now } })
})
