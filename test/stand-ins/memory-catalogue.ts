import { ReadError } from '@fanleaf/shared/diary/errors'
import { STRAINS } from '@test/fixtures/strains'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { StrainCatalogue } from '@/services/strains/catalogue'

export function memoryCatalogue() {
  let loads = 0
  let failingLoad = 0
  const load = Effect.suspend(() =>
    ++loads === failingLoad
      ? Effect.fail(new ReadError({ reason: 'unavailable', cause: 'test' }))
      : Effect.succeed(STRAINS)
  )
  return {
    layer: Layer.succeed(StrainCatalogue, { load }),
    loads: () => loads,
    failNextLoad() {
      failingLoad = loads + 1
    },
  }
}
