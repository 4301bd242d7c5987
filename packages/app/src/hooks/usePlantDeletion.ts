import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDeletion } from '@/hooks/useDeletion'
import { deletePlant } from '@/services/plants/delete-plant'
import { spoken } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function usePlantDeletion({ plant, digest }: PlantReport) {
  const { t } = useTranslation()
  const ask = useDeletion(deletePlant, () => {
    router.dismissTo('/')
    router.push(`/grow/${plant.growId}`)
    notifyDone(t('plant.deleted'))
  })

  return () => {
    const contents = spoken(
      t('terms.entries', { count: digest.entryCount }),
      t('terms.photos', { count: digest.photoCount })
    )
    ask(plant.id, {
      title: t('common.deleteNamed', { name: plant.name }),
      message: t('common.deletesAlso', { contents }),
    })
  }
}
