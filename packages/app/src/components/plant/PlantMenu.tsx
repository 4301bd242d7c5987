import { isRunning } from '@fanleaf/shared/plant/history'
import { router } from 'expo-router'
import { useRunLinks } from '@/components/run/useRunLinks'
import { MenuButton, type MenuItem } from '@/components/ui/Menu'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useCsvMenuItem } from '@/hooks/useCsvMenuItem'
import { usePlantDeletion } from '@/hooks/usePlantDeletion'
import { useTranslation } from '@/i18n/useTranslation'

export function PlantMenu() {
  const { t } = useTranslation()
  const report = useOpenPlant()
  const csvExport = useCsvMenuItem(report.plant)
  const askToDelete = usePlantDeletion(report)
  const { plant } = report
  const runLinks = useRunLinks(plant)
  const strainLink: MenuItem = {
    icon: 'menu-book',
    label: t('strain.link.about'),
    onPress: () => router.navigate(`/strain/${plant.strainId}`),
  }
  const turns: MenuItem[] = [
    {
      icon: 'swap-horiz',
      label: t('harvest.move.action'),
      onPress: () => router.navigate(`/move-plant/${plant.id}`),
    },
    {
      icon: 'block',
      label: t('harvest.end.action'),
      onPress: () => router.navigate(`/end-plant/${plant.id}`),
    },
  ]
  return (
    <MenuButton
      title={plant.name}
      items={[
        {
          icon: 'edit',
          label: t('plant.edit'),
          onPress: () => router.navigate(`/edit-plant/${plant.id}`),
        },
        ...(plant.strainId ? [strainLink] : []),
        ...runLinks,
        ...(isRunning(plant) ? turns : []),
        csvExport,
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
