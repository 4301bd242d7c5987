import * as Effect from 'effect/Effect'
import { getParkedDraft } from '@/services/photos/parked-draft'
import { PhotoPicker } from '@/services/photos/photo-picker'

/**
 * For the launch: gives the photo form that the system interrupted, or else
 * removes the picker's copies that a killed app left.
 */
export const findInterruptedPick = Effect.gen(function* () {
  const parked = yield* getParkedDraft
  if (!parked) yield* (yield* PhotoPicker).discardLeftCopies
  return parked
}).pipe(Effect.orElseSucceed(() => undefined))
