import type { Grow } from '@fanleaf/shared/grow/schema'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { IconButton } from '@/components/ui/IconButton'
import { useGrowDeletion } from '@/hooks/useGrowDeletion'
import { useTranslation } from '@/i18n/useTranslation'
import { GrowFormScreen } from '@/screens/grow-form/GrowFormScreen'

export function EditGrowScreen() {
  return (
    <GrowFromRoute>
      {(grow) => (
        <GrowFormScreen
          key={grow.id}
          grow={grow}
          action={<DeleteButton grow={grow} />}
        />
      )}
    </GrowFromRoute>
  )
}

function DeleteButton({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  const askToDelete = useGrowDeletion()
  return (
    <IconButton
      icon="delete-outline"
      label={t('grow.delete')}
      onPress={() => askToDelete(grow)}
    />
  )
}
