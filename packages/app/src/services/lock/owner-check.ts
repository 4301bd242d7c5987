import * as Context from 'effect/Context'
import type * as Effect from 'effect/Effect'

/** The device's own way to tell its owner from anyone else. */
export class OwnerCheck extends Context.Service<
  OwnerCheck,
  {
    /** `unprotected` where the device has neither passcode nor biometrics. */
    readonly ask: (
      prompt: string
    ) => Effect.Effect<'owner' | 'refused' | 'unprotected'>
    readonly hidePreview: (isHidden: boolean) => Effect.Effect<void>
  }
>()('OwnerCheck') {}
