import type { Strain } from '@fanleaf/shared/strain/schema'
import * as Layer from 'effect/Layer'
import { tryRead } from '@/services/store/attempts'
import { StrainCatalogue } from '@/services/strains/catalogue'

export const BundledCatalogue = Layer.succeed(StrainCatalogue, {
  load: tryRead(async () => {
    const file = await import('../../../assets/strains.json')
    // The file is part of the build, so a test decodes it and no phone has to.
    return file.default as readonly Strain[]
  }),
})
