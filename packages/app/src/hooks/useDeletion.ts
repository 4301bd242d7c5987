import { useContext } from 'react'
import { useConfirm } from '@/contexts/ConfirmContext'
import { FormReleaseContext } from '@/contexts/FormReleaseContext'
import type { UseCase } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'
import { useTranslation } from '@/i18n/useTranslation'

/** Deletes after asking, with a message that says what goes. */
export function useDeletion<Input, Result>(
  command: (input: Input) => UseCase<Result>,
  onDone?: (result: Result) => void
) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const releaseForm = useContext(FormReleaseContext)
  const { mutate } = useCommand(command, {
    onDone: (result) => {
      releaseForm?.()
      onDone?.(result)
    },
  })

  return (input: Input, wording: { title: string; message: string }) =>
    confirm({
      ...wording,
      icon: 'delete-outline',
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate(input),
    })
}
