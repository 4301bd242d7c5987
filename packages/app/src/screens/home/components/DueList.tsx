import { dueWateringsOf } from '@fanleaf/shared/entry/watering-due'
import { agendaOf } from '@fanleaf/shared/todo/agenda'
import { TodoRow } from '@/components/todo/TodoRow'
import { Card } from '@/components/ui/Card'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { WaterDueCard } from '@/screens/home/components/WaterDueCard'

/** Plants due for water, then the week's to-dos. Nothing on a day without either. */
export function DueList() {
  const { t } = useTranslation()
  const outline = useOutline()
  const today = useToday()
  const { grows } = outline
  const todos = agendaOf(outline.todos, today)

  return (
    <>
      {dueWateringsOf(outline, today).map((due) => (
        <WaterDueCard key={due.grow.id} {...due} />
      ))}
      {todos.length > 0 && (
        <Card role="group" aria-label={t('todo.title')} className="gap-2">
          {todos.map((todo) => (
            <TodoRow
              key={todo.id}
              todo={todo}
              growName={grows.find(({ id }) => id === todo.growId)?.name}
            />
          ))}
        </Card>
      )}
    </>
  )
}
