import type { OwnStrain } from '@fanleaf/shared/strain/schema'
import { router } from 'expo-router'
import { Group, Row } from '@/components/ui/Rows'
import { useDeletion } from '@/hooks/useDeletion'
import { useTranslation } from '@/i18n/useTranslation'
import { deleteOwnStrain } from '@/services/strains/delete-own-strain'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

export function OwnStrainActions({
  strain: { id, name },
}: {
  strain: OwnStrain
}) {
  const { t } = useTranslation()
  const askToDelete = useDeletion(deleteOwnStrain, () => {
    goBack()
    notifyDone(t('strain.own.deleted'))
  })

  return (
    <Group>
      <Row
        icon="edit"
        label={t('strain.own.edit')}
        onPress={() => router.navigate(`/strain/${id}/edit`)}
      />
      <Row
        isDestructive
        icon="delete-outline"
        label={t('strain.own.delete')}
        onPress={() =>
          askToDelete(id, {
            title: t('common.deleteNamed', { name }),
            message: t('strain.own.deleteMessage'),
          })
        }
      />
    </Group>
  )
}
