import type { Unstamped } from '@fanleaf/shared/common/fields'
import { weekFrom } from '@fanleaf/shared/todo/agenda'
import { readTodoDraft, type TodoDraft } from '@fanleaf/shared/todo/draft'
import type { Todo } from '@fanleaf/shared/todo/schema'
import type { ReactNode } from 'react'
import { FormSheet } from '@/components/layout/Forms'
import { useDueText } from '@/components/todo/useDueText'
import { ChoiceChips } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { TextField } from '@/components/ui/TextField'
import { useToday } from '@/contexts/TodayContext'
import { useForm } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { saveTodo } from '@/services/todos/save-todo'
import { notifyDone } from '@/utils/notify'

interface Props {
  todo: Unstamped<Todo>
  onClose: () => void
  /** Under the fields. */
  children?: ReactNode
}

export function TodoSheet({ todo, onClose, children }: Props) {
  const { t } = useTranslation()
  const dueText = useDueText()
  const week = weekFrom(useToday())
  const form = useForm({
    initial: (): TodoDraft => ({ title: todo.title, due: todo.due }),
    read: (draft) => readTodoDraft(draft, todo),
    save: saveTodo,
    onSaved: () => {
      onClose()
      notifyDone(t('todo.saved'))
    },
  })

  return (
    <FormSheet
      form={form}
      title={t(todo.id ? 'todo.edit' : 'todo.add')}
      onClose={onClose}
    >
      <TextField
        label={t('todo.what')}
        placeholder={t('todo.example')}
        autoFocus={!todo.id}
        {...form.bind('title')}
      />
      <DayField allowsFuture label={t('todo.due')} {...form.bind('due')} />
      <ChoiceChips
        label={t('todo.soon')}
        options={week}
        labelOf={dueText}
        value={form.draft.due}
        onChange={(due) => form.patch({ due })}
      />
      {children}
    </FormSheet>
  )
}
