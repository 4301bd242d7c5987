import { compareDays, type Day, shiftDay } from '../calendar/day'
import type { Todo } from './schema'

/** Today and the six days after it. */
export const weekFrom = (today: Day) =>
  Array.from({ length: 7 }, (_, days) => shiftDay(today, days))

/** Those not yet done, the earliest first. */
export const openTodosOf = (todos: readonly Todo[]) =>
  todos
    .filter(({ doneAt }) => !doneAt)
    .sort((a, b) => compareDays(a.due, b.due))

/** Those that are overdue, or due within the week. */
export function agendaOf(todos: readonly Todo[], today: Day) {
  const week = weekFrom(today)
  return openTodosOf(todos).filter(
    ({ due }) => due < today || week.includes(due)
  )
}
