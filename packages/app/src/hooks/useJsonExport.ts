import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useCommand } from '@/hooks/useCommand'
import { exportJson } from '@/services/backup/export-json'
import { ExportError } from '@/services/files/file-exchange'
import { notifyDone, notifyFailed } from '@/utils/notify'

export function useJsonExport() {
  const { t } = useTranslation()
  // A ref, because a double tap lands before the next render.
  const isBusy = useRef(false)
  const command = useCommand(() => exportJson, {
    onDone: () => notifyDone(t('settings.export.done')),
    onFail: (_, error) =>
      notifyFailed(
        t(
          `settings.export.${error instanceof ExportError ? error.reason : 'failed'}`
        )
      ),
  })
  return () => {
    if (isBusy.current) return
    isBusy.current = true
    command.mutate(undefined, {
      onSettled: () => {
        isBusy.current = false
      },
    })
  }
}
