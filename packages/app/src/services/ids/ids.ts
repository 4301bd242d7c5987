import * as Context from 'effect/Context'

export class Ids extends Context.Service<
  Ids,
  { readonly next: () => string }
>()('Ids') {}
