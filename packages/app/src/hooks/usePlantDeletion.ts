import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { router } from 'expo-router'
import { useDeletion } from '@/hooks/useDeletion'
import { usePendingUndo } from '@/hooks/usePendingUndo'
import { useContentsText } from '@/i18n/useContentsText'
import { useTranslation } from '@/i18n/useTranslation'
import { deletePlant } from '@/services/plants/delete-plant'
import { sentences } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function usePlantDeletion({ plant, digest }: PlantReport) {
  const { t } = useTranslation()
  const contentsText = useContentsText()
  const undo = usePendingUndo()
  const ask = useDeletion(deletePlant, () => {
    router.dismissTo('/')
    router.push(`/grow/${plant.growId}`)
    notifyDone(t('plant.deleted'))
  })

  return () => {
    const contents = contentsText({
      entries: digest.entryCount,
      photos: digest.photoCount,
    })
    ask(plant.id, {
      title: t('common.deleteNamed', { name: plant.name }),
      message: sentences(
        contents ? t('common.deletesAlso', { contents }) : t('common.noUndo'),
        !!undo && t('backup.undo.deletesToo')
      ),
    })
  }
}
