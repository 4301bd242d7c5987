import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ProgressSheet } from '@/components/backup/ProgressSheet'
import { useExportNotices } from '@/hooks/useExport'
import { useLongCommand } from '@/hooks/useLongCommand'
import { exportFullBackup } from '@/services/backup/export-full-backup'
import { notifyFailed } from '@/utils/notify'

/** Makes a full backup when the control that it wraps says so. */
export function FullBackup({
  children,
}: {
  children: (start: () => void) => ReactNode
}) {
  const { t } = useTranslation()
  const notices = useExportNotices()
  const { start, progress } = useLongCommand(exportFullBackup, {
    onDone: ({ missingPhotoCount: count, isDamaged }) =>
      notices.done(
        count > 0
          ? t('backup.full.doneWithout', { count })
          : t('backup.full.done'),
        isDamaged
      ),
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
