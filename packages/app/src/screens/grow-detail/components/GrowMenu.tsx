import type { Grow } from '@fanleaf/shared/grow/schema'
import { router } from 'expo-router'
import { MenuButton } from '@/components/ui/Menu'
import { useCsvMenuItem } from '@/hooks/useCsvMenuItem'
import { useGrowDeletion } from '@/hooks/useGrowDeletion'
import { useTranslation } from '@/i18n/useTranslation'

export function GrowMenu({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  const csvExport = useCsvMenuItem(grow)
  const askToDelete = useGrowDeletion()
  return (
    <MenuButton
      title={grow.name}
      items={[
        {
          icon: 'edit',
          label: t('grow.edit'),
          onPress: () => router.navigate(`/grow/${grow.id}/edit`),
        },
        {
          icon: 'insights',
          label: t('run.summary'),
          onPress: () => router.navigate(`/grow/${grow.id}/summary`),
        },
        csvExport,
        {
          icon: 'delete-outline',
          label: t('grow.delete'),
          isDestructive: true,
          onPress: () => askToDelete(grow),
        },
      ]}
    />
  )
}
