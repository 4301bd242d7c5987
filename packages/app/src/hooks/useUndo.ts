import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { UseCase } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'
import { notifyDone, notifyFailed } from '@/utils/notify'

/** Says that something is done and offers Undo, which outlives the caller. */
export function useUndo<Input>(revert: (input: Input) => UseCase<unknown>) {
  const { t } = useTranslation()
  const undo = useRef<() => void>(undefined)
  const action = (label: string) => ({ label, onClick: () => undo.current?.() })
  const { mutate } = useCommand(revert, {
    onDone: () => notifyDone(t('logging.undone')),
    onFail: (message) => notifyFailed(message, action(t('common.tryAgain'))),
  })

  return (message: string, input: Input) => {
    undo.current = () => mutate(input)
    notifyDone(message, action(t('logging.undo')))
  }
}
