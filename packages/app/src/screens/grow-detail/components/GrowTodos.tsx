import { openTodosOf } from '@fanleaf/shared/todo/agenda'
import { useState } from 'react'
import { View } from 'react-native'
import { TodoRow } from '@/components/todo/TodoRow'
import { TodoSheet } from '@/components/todo/TodoSheet'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/Rows'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'

export function GrowTodos({ growId }: { growId: string }) {
  const { t } = useTranslation()
  const today = useToday()
  const [isAdding, setAdding] = useState(false)
  const [showsDone, setShowsDone] = useState(false)
  const todos = useOutline().todos.filter((todo) => todo.growId === growId)
  const done = todos.filter(({ doneAt }) => doneAt)

  return (
    <Group title={t('todo.title')}>
      {[...openTodosOf(todos), ...(showsDone ? done : [])].map((todo) => (
        <TodoRow key={todo.id} todo={todo} />
      ))}
      <View className="flex-row flex-wrap justify-between gap-2">
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={t('todo.add')}
          onPress={() => setAdding(true)}
        />
        {done.length > 0 && !showsDone && (
          <Button
            isCompact
            variant="plain"
            label={t('todo.showDone', { count: done.length })}
            onPress={() => setShowsDone(true)}
          />
        )}
      </View>
      {isAdding && (
        <TodoSheet
          todo={{ growId, title: '', due: today }}
          onClose={() => setAdding(false)}
        />
      )}
    </Group>
  )
}
