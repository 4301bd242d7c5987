import { BackupError } from '@fanleaf/shared/backup/errors'
import { type ReactNode, useEffect, useState } from 'react'
import { ProgressSheet } from '@/components/backup/ProgressSheet'
import { RestoreSheet } from '@/components/backup/RestoreSheet'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useRun } from '@/contexts/ServicesContext'
import { useLongCommand } from '@/hooks/useLongCommand'
import { useTranslation } from '@/i18n/useTranslation'
import {
  type Inspection,
  inspectBackup,
} from '@/services/backup/inspect-backup'

/** Picks, checks and restores a backup when the control that it wraps says so. */
export function Restore({
  children,
}: {
  children: (pick: () => void) => ReactNode
}) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const run = useRun()
  const [inspection, setInspection] = useState<Inspection>()
  useEffect(
    () => inspection && (() => void run(inspection.release)),
    [inspection, run]
  )

  function refuse(_message: string, error: unknown) {
    const reason = error instanceof BackupError ? error.reason : 'unreadable'
    confirm({
      icon: 'error-outline',
      title: t('backup.refused.title'),
      message: `${t(`backup.refused.${reason}`)} ${t('backup.refused.unchanged')}`,
      confirmLabel: t('backup.refused.another'),
      onConfirm: start,
    })
  }
  const { start, progress } = useLongCommand(inspectBackup, {
    onDone: setInspection,
    onFail: refuse,
  })

  return (
    <>
      {children(start)}
      {inspection ? (
        <RestoreSheet
          inspection={inspection}
          onClose={() => setInspection(undefined)}
        />
      ) : (
        progress && (
          <ProgressSheet title={t('backup.restore.checking')} {...progress} />
        )
      )}
    </>
  )
}
