import { useConfirm } from '@/contexts/ConfirmContext'
import { useCommand } from '@/hooks/useCommand'
import { useRelaunch } from '@/hooks/useLaunch'
import { useTranslation } from '@/i18n/useTranslation'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { notifyFailed } from '@/utils/notify'

/** Deletes all data after asking, with a message that says what goes. */
export function useEraseAll() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const relaunch = useRelaunch()
  const { mutate } = useCommand(() => deleteAllData, {
    onDone: relaunch,
    onFail: (message) => {
      notifyFailed(message)
      // It may have stopped halfway, and a launch finishes that.
      void relaunch()
    },
  })

  return (message: string) =>
    confirm({
      icon: 'delete-outline',
      title: t('settings.erase.title'),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate(undefined),
    })
}
