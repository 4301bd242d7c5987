import { useTranslation } from 'react-i18next'
import { useConfirm } from '@/contexts/ConfirmContext'
import type { UseCase } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'

/** Deletes after asking, with a message that says what goes. */
export function useDeletion<Input, Result>(
  command: (input: Input) => UseCase<Result>,
  onDone?: (result: Result) => void
) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const { mutate } = useCommand(command, { onDone })

  return (input: Input, wording: { title: string; message: string }) =>
    confirm({
      ...wording,
      icon: 'delete-outline',
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate(input),
    })
}
