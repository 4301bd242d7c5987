import { digestFor } from '@fanleaf/shared/diary/plant-report'
import * as Effect from 'effect/Effect'
import { getOutline } from '@/services/diary/get-outline'
import { readMended } from '@/services/recovery/read-mended'

/** The damaged plants and sensor imports, and how much a repair brings back. */
export const listDamage = Effect.gen(function* () {
  const { repairs } = yield* readMended
  const outline = yield* getOutline
  return {
    plants: outline.plants.flatMap(({ id, name }) => {
      const kept = repairs?.entries.get(id)?.length
      if (kept === undefined) return []
      return {
        id,
        name,
        kept,
        total: Math.max(kept, digestFor(outline, id).entryCount),
      }
    }),
    imports: outline.sensorImports.flatMap(({ id, fileName }) => {
      const kept = repairs?.sensorHours.get(id)?.length
      return kept === undefined ? [] : { id, name: fileName, kept }
    }),
  }
})
