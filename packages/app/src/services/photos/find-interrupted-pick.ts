import * as Effect from 'effect/Effect'
import { getOutline } from '@/services/diary/get-outline'
import { dropParkedDraft, getParkedDraft } from '@/services/photos/parked-draft'
import { PhotoPicker } from '@/services/photos/photo-picker'

/**
 * For the launch: gives the photo form that the system interrupted, or else
 * removes the picker's copies that a killed app left.
 */
export const findInterruptedPick = Effect.gen(function* () {
  const parked = yield* getParkedDraft
  const { grows } = yield* getOutline
  if (grows.some(({ id }) => id === parked?.growId)) return parked
  if (parked) yield* dropParkedDraft
  yield* (yield* PhotoPicker).discardLeftCopies
  return undefined
}).pipe(Effect.orElseSucceed(() => undefined))
