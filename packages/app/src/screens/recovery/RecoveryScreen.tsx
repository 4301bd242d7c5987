import { RestoreRow } from '@/components/backup/RestoreRow'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Group, Row } from '@/components/ui/Rows'
import { useCommand } from '@/hooks/useCommand'
import { useEraseAll } from '@/hooks/useEraseAll'
import { useExport } from '@/hooks/useExport'
import { useRelaunch } from '@/hooks/useLaunch'
import { useTranslation } from '@/i18n/useTranslation'
import { RecoverCard } from '@/screens/recovery/components/RecoverCard'
import { exportRemains } from '@/services/recovery/export-remains'
import type { Trouble } from '@/services/recovery/find-trouble'
import { recoverDiary } from '@/services/recovery/recover-diary'
import { notifyDone, notifyFailed } from '@/utils/notify'

export function RecoveryScreen({ reason, snapshot, hasRemains }: Trouble) {
  const { t } = useTranslation()
  const relaunch = useRelaunch()
  const askToErase = useEraseAll()
  const ownerName = t('recovery.ownerName')
  const exportReadable = useExport(
    () => exportRemains(ownerName),
    t('settings.export.done')
  )
  const recover = useCommand(recoverDiary, {
    onDone: async () => {
      if (await relaunch()) notifyDone(t('recovery.done'))
    },
  })
  const retry = async () => {
    if (!(await relaunch())) notifyFailed(t('recovery.unchanged'))
  }
  // A later version's diary is sound, and only looks damaged from here.
  const isOurs = reason !== 'newerFormat'
  const hasSomething = isOurs && (hasRemains || snapshot !== undefined)
  const disabled = recover.isPending

  return (
    <Screen>
      <ScreenScroll>
        <Notice
          icon={isOurs ? 'error-outline' : 'system-update'}
          title={t(`recovery.${reason}.title`)}
          message={t(`recovery.${reason}.message`)}
        >
          <Button
            variant="tinted"
            label={t('common.tryAgain')}
            disabled={disabled}
            onPress={retry}
          />
        </Notice>
        {hasSomething && (
          <RecoverCard
            snapshot={snapshot}
            isRunning={recover.isPending}
            onRecover={() => recover.mutate(ownerName)}
          />
        )}
        <Group>
          {hasSomething && (
            <Row
              icon="file-download"
              label={t('recovery.export')}
              detail={t('settings.export.detail')}
              disabled={disabled}
              onPress={exportReadable}
            />
          )}
          {isOurs && <RestoreRow disabled={disabled} />}
          <Row
            isDestructive
            icon="delete-forever"
            label={t('recovery.afresh.label')}
            disabled={disabled}
            onPress={() => askToErase(t('recovery.afresh.message'))}
          />
        </Group>
      </ScreenScroll>
    </Screen>
  )
}
