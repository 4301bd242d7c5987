import type { OwnStrain } from '@fanleaf/shared/strain/schema'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { MenuButton } from '@/components/ui/Menu'
import { useDeletion } from '@/hooks/useDeletion'
import { deleteOwnStrain } from '@/services/strains/delete-own-strain'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

export function OwnStrainMenu({ strain: { id, name } }: { strain: OwnStrain }) {
  const { t } = useTranslation()
  const askToDelete = useDeletion(deleteOwnStrain, () => {
    goBack()
    notifyDone(t('strain.own.deleted'))
  })

  return (
    <MenuButton
      title={name}
      items={[
        {
          icon: 'edit',
          label: t('strain.own.edit'),
          onPress: () => router.navigate(`/strain/${id}/edit`),
        },
        {
          icon: 'delete-outline',
          label: t('strain.own.delete'),
          isDestructive: true,
          onPress: () =>
            askToDelete(id, {
              title: t('common.deleteNamed', { name }),
              message: t('strain.own.deleteMessage'),
            }),
        },
      ]}
    />
  )
}
