import { Row } from '@/components/ui/Rows'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useCommand } from '@/hooks/useCommand'
import { usePendingUndo } from '@/hooks/usePendingUndo'
import { useMomentText } from '@/i18n/useMomentText'
import { useTranslation } from '@/i18n/useTranslation'
import { undoReplace } from '@/services/backup/undo-replace'
import { notifyDone } from '@/utils/notify'

export function UndoRestoreRow() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const momentText = useMomentText()
  const pending = usePendingUndo()
  const undo = useCommand(() => undoReplace, {
    onDone: () => notifyDone(t('backup.undo.done')),
  })
  if (!pending) return null

  const ask = () =>
    confirm({
      icon: 'undo',
      title: t('backup.undo.title'),
      message: t('backup.undo.message', {
        date: momentText(pending.replacedAt),
      }),
      confirmLabel: t('backup.undo.action'),
      onConfirm: () => undo.mutate(undefined),
    })
  return (
    <Row
      icon="undo"
      label={t('backup.undo.label')}
      detail={t('backup.undo.until', { date: momentText(pending.expiresAt) })}
      disabled={undo.isPending}
      onPress={ask}
    />
  )
}
