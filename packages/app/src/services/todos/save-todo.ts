import type { Unstamped } from '@fanleaf/shared/common/fields'
import type { Todo } from '@fanleaf/shared/todo/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { stamp } from '@/services/diary/stamp'

export const saveTodo = Effect.fnUntraced(function* (input: Unstamped<Todo>) {
  const diary = yield* DiaryRepository
  const { id, updatedAt } = yield* stamp(input)
  const todo: Todo = { ...input, id, updatedAt }
  yield* diary.commit({ put: { todos: [todo] } })
  return todo
})
