import * as Data from 'effect/Data'
import type { Column, Skipped } from './preview'

export type Refusal =
  | { readonly code: 'tooLarge'; readonly maxMegabytes: number }
  /** The device failed to hand over the bytes. */
  | { readonly code: 'unreadable' }
  | { readonly code: 'empty' }
  /** A ZIP archive, which an .xlsx workbook also is. */
  | { readonly code: 'archive' }
  | { readonly code: 'notText' }
  | { readonly code: 'severalTables'; readonly line: number }
  /** Reassigning `columns` may still make the file readable. */
  | {
      readonly code:
        | 'notSensorFile'
        | 'noTimeColumn'
        | 'noMeasureColumn'
        | 'tooManySensors'
      readonly columns: readonly Column[]
    }
  | {
      readonly code: 'noReadings'
      readonly columns: readonly Column[]
      readonly skipped: readonly Skipped[]
    }

/** A file that gives no readings, and why. */
export class SensorFileRefused extends Data.TaggedError('SensorFileRefused')<{
  readonly refusal: Refusal
}> {}

export const refused = (refusal: Refusal) => new SensorFileRefused({ refusal })
