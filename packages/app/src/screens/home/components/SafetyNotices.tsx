import { router } from 'expo-router'
import { View } from 'react-native'
import { FullBackup } from '@/components/backup/FullBackup'
import { Button } from '@/components/ui/Button'
import { Fact, Group, Row } from '@/components/ui/Rows'
import { useBackupDueSince } from '@/hooks/useBackupDueSince'
import { useCommand } from '@/hooks/useCommand'
import { useFoundPhotos } from '@/hooks/useFoundPhotos'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { dismissReminder } from '@/services/backup/dismiss-reminder'

export function BackupReminder() {
  const { t } = useTranslation()
  const format = useFormat()
  const since = useBackupDueSince()
  const dismiss = useCommand(() => dismissReminder)
  if (!since) return null

  return (
    <Group>
      <Fact
        icon="inventory-2"
        label={t('backup.reminder.title')}
        detail={t('backup.reminder.detail', { date: format.day(since) })}
      />
      <View className="flex-row flex-wrap gap-2">
        <FullBackup>
          {(start) => (
            <Button
              isCompact
              variant="outlined"
              className="grow"
              label={t('backup.reminder.action')}
              onPress={start}
            />
          )}
        </FullBackup>
        <Button
          isCompact
          variant="plain"
          className="grow"
          label={t('backup.reminder.dismiss')}
          onPress={() => dismiss.mutate(undefined)}
        />
      </View>
    </Group>
  )
}

export function FoundPhotosNotice() {
  const { t } = useTranslation()
  const count = useFoundPhotos().data?.length
  if (!count) return null
  return (
    <Group>
      <Row
        icon="photo-library"
        label={t('recovery.found.notice', { count })}
        detail={t('recovery.found.noticeDetail')}
        onPress={() => router.navigate('/found-photos')}
      />
    </Group>
  )
}
