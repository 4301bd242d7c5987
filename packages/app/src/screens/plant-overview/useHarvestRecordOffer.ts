import type { Plant } from '@fanleaf/shared/plant/schema'
import { router } from 'expo-router'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useTranslation } from '@/i18n/useTranslation'

/** Offers a record to a plant that was just harvested and has none. */
export function useHarvestRecordOffer() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return (plant: Plant) => {
    if (!plant.harvestedAt || plant.harvest) return
    confirm({
      icon: 'scale',
      title: t('harvest.offer.title', { name: plant.name }),
      message: t('harvest.hint'),
      confirmLabel: t('harvest.offer.confirm'),
      cancelLabel: t('harvest.offer.later'),
      onConfirm: () => router.navigate(`/harvest/${plant.id}`),
    })
  }
}
