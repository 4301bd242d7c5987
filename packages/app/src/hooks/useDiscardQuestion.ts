import { useConfirm } from '@/contexts/ConfirmContext'
import { useTranslation } from '@/i18n/useTranslation'

export function useDiscardQuestion() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return (onConfirm: () => void) =>
    confirm({
      icon: 'edit-off',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm,
    })
}
