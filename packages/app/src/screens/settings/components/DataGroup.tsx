import { contentsOf } from '@fanleaf/shared/diary/contents'
import { FullBackup } from '@/components/backup/FullBackup'
import { RestoreRow } from '@/components/backup/RestoreRow'
import { Group, Row } from '@/components/ui/Rows'
import { useEraseAll } from '@/hooks/useEraseAll'
import { useJsonExport } from '@/hooks/useJsonExport'
import { useOutline } from '@/hooks/useOutline'
import { useContentsText } from '@/i18n/useContentsText'
import { useMomentText } from '@/i18n/useMomentText'
import { useTranslation } from '@/i18n/useTranslation'
import { UndoRestoreRow } from '@/screens/settings/components/UndoRestoreRow'

export function DataGroup() {
  const { t } = useTranslation()
  const contentsText = useContentsText()
  const outline = useOutline()
  const exportBackup = useJsonExport()
  const ask = useEraseAll()
  const momentText = useMomentText()
  const { lastFullBackupAt } = outline.settings
  const lastBackup = lastFullBackupAt
    ? t('backup.full.last', { date: momentText(lastFullBackupAt) })
    : t('backup.full.never')

  const askToErase = () => {
    const contents =
      contentsText({
        ...contentsOf(outline, outline.plants),
        grows: outline.grows.length,
        plants: outline.plants.length,
      }) || t('settings.erase.diary')
    ask(t('settings.erase.message', { contents }))
  }

  return (
    <Group title={t('settings.data')}>
      <FullBackup>
        {(start) => (
          <Row
            icon="inventory-2"
            label={t('backup.full.label')}
            detail={`${lastBackup} ${t('backup.full.why')}`}
            onPress={start}
          />
        )}
      </FullBackup>
      <Row
        icon="file-download"
        label={t('settings.export.label')}
        detail={t('settings.export.detail')}
        onPress={exportBackup}
      />
      <RestoreRow />
      <UndoRestoreRow />
      <Row
        isDestructive
        icon="delete-forever"
        label={t('settings.erase.label')}
        onPress={askToErase}
      />
    </Group>
  )
}
