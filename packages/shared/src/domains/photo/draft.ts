import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { Id, PhotoName } from '../common/fields'

/** How many photos one form takes. */
export const MAX_PHOTOS_AT_ONCE = 50

/** A stored picture that no entry shows yet. */
export const DraftPhoto = Schema.Struct({
  name: PhotoName,
  at: Schema.optional(Moment),
})
export type DraftPhoto = typeof DraftPhoto.Type

/** What is kept of a photo form while the camera or the library is open. */
export const ParkedDraft = Schema.Struct({
  growId: Id,
  /** The plant that the form was opened from. */
  plantId: Schema.optional(Id),
  fields: Schema.Struct({
    plantIds: Schema.Array(Id),
    at: Schema.optional(Moment),
    note: Schema.String,
    photos: Schema.Array(DraftPhoto),
  }),
})
export type ParkedDraft = typeof ParkedDraft.Type
