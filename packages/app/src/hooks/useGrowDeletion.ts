import { contentsOf } from '@fanleaf/shared/diary/contents'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { hasStoodIn } from '@fanleaf/shared/plant/history'
import { router } from 'expo-router'
import { useDeletion } from '@/hooks/useDeletion'
import { useOutline } from '@/hooks/useOutline'
import { usePendingUndo } from '@/hooks/usePendingUndo'
import { useContentsText } from '@/i18n/useContentsText'
import { useTranslation } from '@/i18n/useTranslation'
import { deleteGrow } from '@/services/grows/delete-grow'
import { sentences } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function useGrowDeletion() {
  const { t } = useTranslation()
  const contentsText = useContentsText()
  const outline = useOutline()
  const undo = usePendingUndo()
  const ask = useDeletion(deleteGrow, () => {
    router.dismissTo('/')
    notifyDone(t('grow.deleted'))
  })

  return (grow: Grow) => {
    const plants = outline.plants.filter(({ growId }) => growId === grow.id)
    const imports = outline.sensorImports.filter(
      ({ growId }) => growId === grow.id
    ).length
    const contents = contentsText({
      ...contentsOf(outline, plants),
      plants: plants.length,
      imports,
    })
    const moved =
      outline.plants.filter((plant) => hasStoodIn(plant, grow.id)).length -
      plants.length
    const message = sentences(
      contents ? t('common.deletesAlso', { contents }) : t('common.noUndo'),
      moved > 0 && t('harvest.move.stay', { count: moved }),
      !!undo && t('backup.undo.deletesToo')
    )
    ask(grow.id, {
      title: t('common.deleteNamed', { name: grow.name }),
      message,
    })
  }
}
