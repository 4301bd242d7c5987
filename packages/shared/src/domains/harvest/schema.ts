import * as Schema from 'effect/Schema'
import { Day } from '../calendar/day'
import { Note, Stars } from '../common/fields'
import { Measured } from '../units/quantities'

export const HarvestRecord = Schema.Struct({
  wetG: Schema.optionalKey(Measured('weight')),
  dryingFrom: Schema.optionalKey(Day),
  curingFrom: Schema.optionalKey(Day),
  curedOn: Schema.optionalKey(Day),
  dryG: Schema.optionalKey(Measured('weight')),
  rating: Schema.optionalKey(Stars),
  note: Schema.optionalKey(Note),
})
export type HarvestRecord = typeof HarvestRecord.Type
