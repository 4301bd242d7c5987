import type { Grow } from '@fanleaf/shared/grow/schema'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useCommand } from '@/hooks/useCommand'
import { useTranslation } from '@/i18n/useTranslation'
import { saveGrow } from '@/services/grows/save-grow'
import { notifyDone } from '@/utils/notify'

/** Offers 12/12 to an indoor grow whose photoperiod plant went to flowering. */
export function useFloweringLightOffer(grow: Grow) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const { mutate } = useCommand(saveGrow, {
    onDone: () => notifyDone(t('grow.saved')),
  })

  return (plant: Plant) => {
    if (plant.phase !== 'flowering' || plant.type !== 'photoperiod') return
    if (grow.location !== 'indoor' || grow.photoperiod === '12/12') return
    confirm({
      icon: 'light-mode',
      title: t('plant.lightOffer.title', { name: grow.name }),
      message: t('plant.lightOffer.message'),
      confirmLabel: t('plant.lightOffer.confirm'),
      cancelLabel: t('plant.lightOffer.cancel', {
        photoperiod: t(`terms.photoperiod.${grow.photoperiod}`),
      }),
      onConfirm: () => mutate({ ...grow, photoperiod: '12/12' }),
    })
  }
}
