import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { Id, Name } from '../common/fields'
import { Dose, MAX_PRODUCTS } from '../entry/schema'

export const Recipe = Schema.Struct({
  id: Id,
  name: Name,
  doses: Schema.Array(Dose).check(Schema.isBetweenLength(1, MAX_PRODUCTS)),
  updatedAt: Moment,
})
export type Recipe = typeof Recipe.Type
