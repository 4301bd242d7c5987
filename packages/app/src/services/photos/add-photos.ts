import type { ParkedDraft } from '@fanleaf/shared/photo/draft'
import * as Effect from 'effect/Effect'
import { dropParkedDraft, parkDraft } from '@/services/photos/parked-draft'
import { PhotoPicker, type PhotoSource } from '@/services/photos/photo-picker'
import { type Intake, storePictures } from '@/services/photos/store-pictures'

/** Opens the camera or the library for a form, whose draft is kept meanwhile. */
export const addPhotos = Effect.fnUntraced(function* (
  source: PhotoSource,
  draft: ParkedDraft,
  intake: Intake
) {
  const picker = yield* PhotoPicker
  if (picker.mayEndApp) yield* parkDraft(draft)
  return yield* storePictures(yield* picker.pick(source, intake.room), intake)
}, Effect.ensuring(dropParkedDraft))

/** Finishes an `addPhotos` during which the system ended the app. */
export const addPendingPhotos = Effect.fnUntraced(function* (intake: Intake) {
  return yield* storePictures(yield* (yield* PhotoPicker).pending, intake)
}, Effect.ensuring(dropParkedDraft))
