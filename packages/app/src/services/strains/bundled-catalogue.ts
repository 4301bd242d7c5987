import { ReadError } from '@fanleaf/shared/diary/errors'
import type { Strain } from '@fanleaf/shared/strain/schema'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { StrainCatalogue } from '@/services/strains/catalogue'

export const BundledCatalogue = Layer.succeed(StrainCatalogue, {
  load: Effect.tryPromise({
    try: async () => {
      const file = await import('../../../assets/strains.json')
      // The file is part of the build, so a test decodes it and no phone has to.
      return file.default as readonly Strain[]
    },
    catch: (cause) => new ReadError({ reason: 'unavailable', cause }),
  }),
})
