import * as Schema from 'effect/Schema'
import { Day } from '../calendar/day'
import { Moment } from '../calendar/moment'
import { Id, Name } from '../common/fields'
import { Measured } from '../units/quantities'

export const Medium = Schema.Literals(['soil', 'coco', 'hydro'])
export type Medium = typeof Medium.Type

export const Photoperiod = Schema.Literals(['18/6', '20/4', '12/12', 'natural'])
export type Photoperiod = typeof Photoperiod.Type

export const LIGHT_HOURS: Record<Photoperiod, number | undefined> = {
  '18/6': 18,
  '20/4': 20,
  '12/12': 12,
  natural: undefined,
}

export const Grow = Schema.Struct({
  id: Id,
  name: Name,
  location: Schema.Literals(['indoor', 'outdoor']),
  medium: Medium,
  photoperiod: Photoperiod,
  startDate: Schema.optionalKey(Day),
  waterEveryDays: Schema.optionalKey(Measured('days')),
  /** Leaf minus air temperature, for the VPD of new readings. */
  leafOffsetC: Schema.optionalKey(Measured('leafOffset')),
  /** When the lamp comes on, in minutes after local midnight. */
  lightsOnMinute: Schema.optionalKey(
    Schema.Int.check(Schema.isBetween({ minimum: 0, maximum: 1439 }))
  ),
  lampWatts: Schema.optionalKey(Measured('watts')),
  createdAt: Moment,
  updatedAt: Moment,
})
export type Grow = typeof Grow.Type
