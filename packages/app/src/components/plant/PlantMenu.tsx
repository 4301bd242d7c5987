import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { MenuButton } from '@/components/ui/Menu'
import { useOpenPlant } from '@/contexts/PlantContext'
import { usePlantDeletion } from '@/hooks/usePlantDeletion'

export function PlantMenu() {
  const { t } = useTranslation()
  const report = useOpenPlant()
  const askToDelete = usePlantDeletion(report)
  return (
    <MenuButton
      title={report.plant.name}
      items={[
        {
          icon: 'edit',
          label: t('plant.edit'),
          onPress: () => router.navigate(`/edit-plant/${report.plant.id}`),
        },
        {
          icon: 'delete-outline',
          label: t('plant.delete'),
          isDestructive: true,
          onPress: askToDelete,
        },
      ]}
    />
  )
}
