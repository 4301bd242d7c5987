import { BackupError } from '@fanleaf/shared/backup/errors'
import { useState } from 'react'
import { ProgressSheet } from '@/components/backup/ProgressSheet'
import { RestoreChanges } from '@/components/backup/RestoreChanges'
import { Button } from '@/components/ui/Button'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { Aside } from '@/components/ui/Notice'
import { Fact, Group } from '@/components/ui/Rows'
import { Sheet } from '@/components/ui/Sheet'
import { useRelaunch } from '@/hooks/useLaunch'
import { useLongCommand } from '@/hooks/useLongCommand'
import { useMomentText } from '@/i18n/useMomentText'
import { useTranslation } from '@/i18n/useTranslation'
import type { Inspection } from '@/services/backup/inspect-backup'
import { mergeBackup } from '@/services/backup/merge-backup'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { dotted, sentences } from '@/utils/join'
import { notifyDone, notifyFailed } from '@/utils/notify'

const WAYS = ['merge', 'replace'] as const
const USE_CASES = { merge: mergeBackup, replace: replaceWithBackup }

interface Props {
  inspection: Inspection
  onClose: () => void
}

/** Shows what a checked backup would change, and restores it. */
export function RestoreSheet({ inspection, onClose }: Props) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const relaunch = useRelaunch()
  const { backup, present, photoCount, missingPhotoCount } = inspection
  const [way, setWay] = useState<(typeof WAYS)[number]>(
    present === 'unreadable' ? 'replace' : 'merge'
  )
  const { start, progress } = useLongCommand(
    (onProgress) =>
      USE_CASES[way](inspection, onProgress, t('recovery.ownerName')),
    {
      onDone: () => {
        onClose()
        notifyDone(t('backup.restore.done'))
        if (present === 'unreadable') void relaunch()
      },
      onFail: (message, error) =>
        notifyFailed(
          error instanceof BackupError
            ? t(`backup.refused.${error.reason}`)
            : message
        ),
    }
  )

  if (progress)
    return <ProgressSheet title={t('backup.restore.running')} {...progress} />
  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={onClose}
      footer={
        <Button
          variant={way === 'replace' ? 'danger' : 'filled'}
          label={t(`backup.restore.${way}.action`)}
          onPress={start}
        />
      }
    >
      <Group>
        <Fact
          icon="inventory-2"
          label={momentText(backup.exportedAt)}
          detail={dotted(
            inspection.fileName,
            photoCount > 0 && t('terms.photos', { count: photoCount })
          )}
        />
      </Group>
      {present === 'inUse' && (
        <ChoiceField
          label={t('backup.restore.way')}
          options={WAYS}
          value={way}
          onChange={setWay}
          labelOf={(option) => t(`backup.restore.${option}.label`)}
          hint={t(`backup.restore.${way}.hint`)}
        />
      )}
      {present === 'unreadable' && (
        <Aside icon="warning-amber" text={t('backup.restore.overRemains')} />
      )}
      <RestoreChanges
        plan={inspection[way]}
        newPhotoCount={inspection.newPhotoCount}
      />
      {missingPhotoCount > 0 && (
        <Aside
          icon="hide-image"
          text={sentences(
            t('backup.restore.missing', { count: missingPhotoCount }),
            backup.kind === 'json' && t('backup.restore.useZip')
          )}
        />
      )}
    </Sheet>
  )
}
