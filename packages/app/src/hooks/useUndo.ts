import { useRef } from 'react'
import { type UseCase, useRun } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'
import { useTranslation } from '@/i18n/useTranslation'
import { type Action, notifyDone, notifyFailed } from '@/utils/notify'

/** Says that something is done and offers Undo, which outlives the caller. */
export function useUndo<Input>(revert: (input: Input) => UseCase<unknown>) {
  const { t } = useTranslation()
  const run = useRun()
  const retry = useRef<Action>(undefined)
  const { mutate } = useCommand(revert, {
    onDone() {
      retry.current?.onLapse?.()
      notifyDone(t('logging.undone'))
    },
    onFail: (message) => notifyFailed(message, retry.current),
  })

  /** `afterwards` runs once Undo has worked, or is no longer on offer. */
  return (message: string, input: Input, afterwards?: UseCase<void, never>) => {
    const action = {
      onClick: () => mutate(input),
      onLapse: afterwards && (() => void run(afterwards)),
    }
    retry.current = { ...action, label: t('common.tryAgain') }
    notifyDone(message, { ...action, label: t('logging.undo'), icon: 'undo' })
  }
}
