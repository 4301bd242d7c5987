import { Restore } from '@/components/backup/Restore'
import { Row } from '@/components/ui/Rows'
import { useTranslation } from '@/i18n/useTranslation'

export function RestoreRow({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation()
  return (
    <Restore>
      {(pick) => (
        <Row
          icon="settings-backup-restore"
          label={t('backup.restore.label')}
          detail={t('backup.restore.detail')}
          disabled={disabled}
          onPress={pick}
        />
      )}
    </Restore>
  )
}
