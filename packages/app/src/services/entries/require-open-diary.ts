import { RuleError } from '@fanleaf/shared/common/problem'
import { checkEntryFits } from '@fanleaf/shared/entry/rules'
import type { Entry } from '@fanleaf/shared/entry/schema'
import * as Effect from 'effect/Effect'
import { getOutline } from '@/services/diary/get-outline'

/** Fails unless each entry's plant is running, and had germinated by then. */
export const requireOpenDiary = Effect.fnUntraced(function* (
  entries: readonly Pick<Entry, 'plantId' | 'at'>[]
) {
  const { plants } = yield* getOutline
  for (const { plantId, at } of entries) {
    const problem = checkEntryFits(
      plants.find(({ id }) => id === plantId),
      at
    )
    if (problem) yield* new RuleError({ problem })
  }
})
