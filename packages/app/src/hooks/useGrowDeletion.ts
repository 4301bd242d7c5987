import { contentsOf } from '@fanleaf/shared/diary/contents'
import type { Grow } from '@fanleaf/shared/grow/schema'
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
    const contents = spoken(
      t('terms.plants', { count: plants.length }),
      t('terms.entries', { count: entries }),
      t('terms.photos', { count: photos })
    )
    ask(grow.id, {
      title: t('common.deleteNamed', { name: grow.name }),
      message: t('common.deletesAlso', { contents }),
    })
  }
}
