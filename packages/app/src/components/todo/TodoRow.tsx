import { daysBetween } from '@fanleaf/shared/calendar/day'
import type { Todo } from '@fanleaf/shared/todo/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { TodoSheet } from '@/components/todo/TodoSheet'
import { useDueText } from '@/components/todo/useDueText'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useToday } from '@/contexts/TodayContext'
import { useCommand } from '@/hooks/useCommand'
import { useUndo } from '@/hooks/useUndo'
import { useTranslation } from '@/i18n/useTranslation'
import { deleteTodo } from '@/services/todos/delete-todo'
import { saveTodo } from '@/services/todos/save-todo'
import { toggleTodo } from '@/services/todos/toggle-todo'
import { cx, dotted } from '@/utils/join'

export function TodoRow({ todo, growName }: { todo: Todo; growName?: string }) {
  const { t } = useTranslation()
  const dueText = useDueText()
  const [isEdited, setEdited] = useState(false)
  const offerUndo = useUndo(saveTodo)
  const toggle = useCommand(toggleTodo, {
    onDone: ({ doneAt, ...open }) => doneAt && offerUndo(t('todo.done'), open),
  })
  const deletion = useCommand(deleteTodo, {
    onDone: (deleted) => offerUndo(t('todo.deleted'), deleted),
  })
  const isDone = todo.doneAt !== undefined
  const daysLate = daysBetween(todo.due, useToday())
  const isLate = !isDone && daysLate > 0
  const detail = dotted(
    isLate ? t('plant.overdue', { count: daysLate }) : dueText(todo.due),
    growName
  )

  return (
    <View className="flex-row items-center gap-[8px]">
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={todo.title}
        className="items-center justify-center"
        onPress={() => toggle.mutate(todo)}
      >
        <Icon
          name={isDone ? 'check-circle' : 'radio-button-unchecked'}
          size={28}
        />
      </Touchable>
      <Touchable
        label={t('todo.editNamed', { title: todo.title })}
        showsDetails
        accessibilityHint={detail}
        className="flex-1 justify-center"
        onPress={() => setEdited(true)}
      >
        <Text variant="strong" className={cx(isDone && 'line-through')}>
          {todo.title}
        </Text>
        <Text variant="small" tone={isLate ? 'amber' : 'muted'}>
          {detail}
        </Text>
      </Touchable>
      {isEdited && (
        <TodoSheet todo={todo} onClose={() => setEdited(false)}>
          <Button
            isCompact
            variant="danger"
            icon="delete-outline"
            label={t('todo.delete')}
            className="self-start"
            onPress={() => deletion.mutate(todo)}
          />
        </TodoSheet>
      )}
    </View>
  )
}
