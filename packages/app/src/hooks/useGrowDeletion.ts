import { contentsOf } from '@fanleaf/shared/diary/contents'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { hasStoodIn } from '@fanleaf/shared/plant/history'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDeletion } from '@/hooks/useDeletion'
import { useOutline } from '@/hooks/useOutline'
import { deleteGrow } from '@/services/grows/delete-grow'
import { spoken } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function useGrowDeletion() {
  const { t } = useTranslation()
  const outline = useOutline()
  const ask = useDeletion(deleteGrow, () => {
    router.dismissTo('/')
    notifyDone(t('grow.deleted'))
  })

  return (grow: Grow) => {
    const plants = outline.plants.filter(({ growId }) => growId === grow.id)
    const { entries, photos } = contentsOf(outline, plants)
    const imports = outline.sensorImports.filter(
      ({ growId }) => growId === grow.id
    ).length
    const contents = spoken(
      t('terms.plants', { count: plants.length }),
      t('terms.entries', { count: entries }),
      t('terms.photos', { count: photos }),
      imports > 0 && t('sensor.imports', { count: imports })
    )
    const moved =
      outline.plants.filter((plant) => hasStoodIn(plant, grow.id)).length -
      plants.length
    const sentences = [
      t('common.deletesAlso', { contents }),
      moved > 0 && t('harvest.move.stay', { count: moved }),
    ]
    ask(grow.id, {
      title: t('common.deleteNamed', { name: grow.name }),
      message: sentences.filter(Boolean).join(' '),
    })
  }
}
