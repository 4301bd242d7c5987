import type { Todo } from '@fanleaf/shared/todo/schema'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { saveTodo } from '@/services/todos/save-todo'

/** Ticks a to-do off, or opens a done one again. */
export const toggleTodo = (todo: Todo) =>
  Effect.flatMap(now, (moment) =>
    saveTodo({ ...todo, doneAt: todo.doneAt ? undefined : moment })
  )
