import * as Schema from 'effect/Schema'
import { Day } from '../calendar/day'
import { Moment } from '../calendar/moment'
import { Id, Name } from '../common/fields'

export const Todo = Schema.Struct({
  id: Id,
  growId: Id,
  title: Name,
  due: Day,
  doneAt: Schema.optionalKey(Moment),
  updatedAt: Moment,
})
export type Todo = typeof Todo.Type
