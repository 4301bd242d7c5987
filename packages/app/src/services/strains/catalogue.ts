import type { ReadError } from '@fanleaf/shared/diary/errors'
import type { Strain } from '@fanleaf/shared/strain/schema'
import * as Context from 'effect/Context'
import type * as Effect from 'effect/Effect'

export class StrainCatalogue extends Context.Service<
  StrainCatalogue,
  { readonly load: Effect.Effect<readonly Strain[], ReadError> }
>()('StrainCatalogue') {}
