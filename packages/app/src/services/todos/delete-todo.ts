import type { Todo } from '@fanleaf/shared/todo/schema'
import * as Effect from 'effect/Effect'
import { commitRemoval } from '@/services/recovery/commit-removal'

export const deleteTodo = (todo: Todo) =>
  Effect.as(commitRemoval({ remove: { todos: [todo.id] } }), todo)
