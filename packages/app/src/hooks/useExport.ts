import { BackupError } from '@fanleaf/shared/backup/errors'
import { hasProperty } from 'effect/Predicate'
import { router } from 'expo-router'
import type { UseCase } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'
import { useSingleStart } from '@/hooks/useSingleStart'
import { useTranslation } from '@/i18n/useTranslation'
import { ExportError } from '@/services/files/file-exchange'
import { notifyDone, notifyFailed } from '@/utils/notify'

/** Says how an export ended. */
export function useExportNotices() {
  const { t } = useTranslation()
  return {
    done: (message: string, isDamaged?: boolean) =>
      isDamaged
        ? notifyDone(t('backup.partlyDamaged'), {
            label: t('recovery.repair.action'),
            onClick: () => router.navigate('/repair'),
          })
        : notifyDone(message),
    failed: (_message: string, error: unknown) =>
      notifyFailed(
        error instanceof BackupError && error.reason !== 'unreadable'
          ? t('backup.pastLimit')
          : t(
              `settings.export.${error instanceof ExportError ? error.reason : 'failed'}`
            )
      ),
  }
}

/** Returns what starts an export that needs no progress bar. */
export function useExport(send: () => UseCase<unknown>, doneMessage: string) {
  const notices = useExportNotices()
  const command = useCommand(send, {
    onDone: (result) =>
      notices.done(
        doneMessage,
        hasProperty(result, 'isDamaged') && result.isDamaged === true
      ),
    onFail: notices.failed,
  })
  return useSingleStart(command)
}
