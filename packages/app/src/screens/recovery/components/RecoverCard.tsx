import { Button } from '@/components/ui/Button'
import { Fact, Group } from '@/components/ui/Rows'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useMomentText } from '@/i18n/useMomentText'
import { useTranslation } from '@/i18n/useTranslation'
import type { Trouble } from '@/services/recovery/find-trouble'
import { dotted } from '@/utils/join'

interface Props {
  snapshot: Trouble['snapshot']
  isRunning: boolean
  onRecover: () => void
}

/** Offers the snapshot, or without one what the store still holds. */
export function RecoverCard({ snapshot, isRunning, onRecover }: Props) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const momentText = useMomentText()
  const source = snapshot ? 'snapshot' : 'remains'

  const ask = () =>
    confirm({
      icon: 'history',
      title: t(`recovery.${source}.question`),
      message: t(`recovery.${source}.message`),
      confirmLabel: t('recovery.confirm'),
      onConfirm: onRecover,
    })
  return (
    <Group>
      {snapshot ? (
        <Fact
          icon="history"
          label={t('recovery.snapshot.label', {
            date: momentText(snapshot.savedAt),
          })}
          detail={dotted(
            t('terms.grows', { count: snapshot.counts.grows }),
            t('terms.plants', { count: snapshot.counts.plants })
          )}
        />
      ) : (
        <Fact
          icon="healing"
          label={t('recovery.remains.label')}
          detail={t('recovery.remains.detail')}
        />
      )}
      <Button
        label={t(isRunning ? 'recovery.running' : `recovery.${source}.action`)}
        disabled={isRunning}
        onPress={ask}
      />
    </Group>
  )
}
