import type { Day } from '../calendar/day'
import type { Unstamped } from '../common/fields'
import { formReader } from '../common/form-reader'
import { STORED_UNITS } from '../units/schema'
import type { Todo } from './schema'

export interface TodoDraft {
  readonly title: string
  readonly due: Day | undefined
}

/** Applies the form to a to-do, new or stored. */
export function readTodoDraft(draft: TodoDraft, todo: Unstamped<Todo>) {
  const read = formReader(STORED_UNITS)
  const title = read.name('title', draft.title)
  read.check('due', !draft.due && { code: 'noDate' })
  return read.result({ ...todo, title, due: draft.due ?? todo.due })
}
