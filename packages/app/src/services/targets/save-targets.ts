import type { TargetRange } from '@fanleaf/shared/target/schema'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'

export const saveTargets = Effect.fnUntraced(function* (
  changed: readonly TargetRange[]
) {
  const diary = yield* DiaryRepository
  const updatedAt = yield* now
  yield* diary.commit({
    put: { targets: changed.map((target) => ({ ...target, updatedAt })) },
  })
})
