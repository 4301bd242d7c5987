import type { Todo } from '@fanleaf/shared/todo/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

export const deleteTodo = (todo: Todo) =>
  DiaryRepository.use((diary) =>
    Effect.as(diary.commit({ remove: { todos: [todo.id] } }), todo)
  )
