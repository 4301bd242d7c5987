import type { ReactNode } from 'react'
import { ProgressSheet } from '@/components/backup/ProgressSheet'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useCommand } from '@/hooks/useCommand'
import { useExportNotices } from '@/hooks/useExport'
import { useLongCommand } from '@/hooks/useLongCommand'
import { useTranslation } from '@/i18n/useTranslation'
import {
  exportFullBackup,
  noteFullBackup,
} from '@/services/backup/export-full-backup'
import { notifyFailed } from '@/utils/notify'

/** Makes a full backup when the control that it wraps says so. */
export function FullBackup({
  children,
}: {
  children: (start: () => void) => ReactNode
}) {
  const { t } = useTranslation()
  const notices = useExportNotices()
  const confirm = useConfirm()
  const note = useCommand(noteFullBackup)
  const { start, progress } = useLongCommand(exportFullBackup, {
    onDone: ({ missingPhotoCount: count, isDamaged, unconfirmedAt }) => {
      const message =
        count > 0
          ? t('backup.full.doneWithout', { count })
          : t('backup.full.done')
      if (!unconfirmedAt) return notices.done(message, isDamaged)
      confirm({
        icon: 'download',
        title: t('backup.arrived.title'),
        message: t('backup.arrived.message'),
        confirmLabel: t('backup.arrived.yes'),
        cancelLabel: t('backup.arrived.no'),
        onConfirm: () => {
          notices.done(message, isDamaged)
          note.mutate(unconfirmedAt)
        },
      })
    },
    onFail: notices.failed,
    onCancel: () => notifyFailed(t('settings.export.cancelled')),
  })

  return (
    <>
      {children(start)}
      {progress && (
        <ProgressSheet title={t('backup.full.running')} {...progress} />
      )}
    </>
  )
}
