import * as Schema from 'effect/Schema'
import { instantOf, Moment, momentAt } from '../calendar/moment'

export interface ExifDates {
  /** A clock face, `2026:04:03 18:30:00`. */
  readonly DateTimeOriginal?: unknown
  readonly OffsetTimeOriginal?: unknown
}

const isMoment = Schema.is(Moment)

/**
 * When a picture was taken, in the device's zone unless it names its own.
 * A camera whose clock was blank or ahead gives nothing.
 */
export function takenAt(exif: ExifDates | undefined, now: Moment) {
  const face = String(exif?.DateTimeOriginal)
    .slice(0, 19)
    .replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T')
  if (!isMoment(`${face}Z`)) return undefined
  const zoned = `${face}.000${exif?.OffsetTimeOriginal}`
  const moment = isMoment(zoned) ? zoned : momentAt(new Date(face))
  return instantOf(moment) <= instantOf(now) ? moment : undefined
}
