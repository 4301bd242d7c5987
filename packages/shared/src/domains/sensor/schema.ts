import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { Id, Name } from '../common/fields'
import { Measured } from '../units/quantities'

/** One measure over a stretch of rows; `count` rows held a value for it. */
export const Spread = Schema.Struct({
  count: Schema.Int.check(Schema.isGreaterThan(0)),
  min: Schema.Finite,
  mean: Schema.Finite,
  max: Schema.Finite,
})
export type Spread = typeof Spread.Type

const summary = {
  rows: Schema.Int.check(Schema.isGreaterThan(0)),
  first: Moment,
  last: Moment,
  temp: Schema.optionalKey(Spread),
  rh: Schema.optionalKey(Spread),
  vpd: Schema.optionalKey(Spread),
}

/** What one sensor logged within one clock hour of one import. */
export const SensorHour = Schema.Struct({
  importId: Id,
  /** The start of the hour. */
  at: Moment,
  ...summary,
})
export type SensorHour = typeof SensorHour.Type

/** One sensor's part of one imported file. */
export const SensorImport = Schema.Struct({
  id: Id,
  growId: Id,
  fileName: Name,
  /** Imports into a grow under the same name are one sensor. */
  sensor: Name,
  /** What the file called the sensor, by which its next export is recognised. */
  writtenName: Schema.optionalKey(Name),
  /** The sensor doesn't hang with the plants, so it says nothing about them. */
  isElsewhere: Schema.optionalKey(Schema.Boolean),
  leafOffsetC: Measured('leafOffset'),
  ...summary,
  /** The import's last 24 hours, so that Home reads no sensor hours. */
  recent: Schema.Struct(summary),
  createdAt: Moment,
  updatedAt: Moment,
})
export type SensorImport = typeof SensorImport.Type
