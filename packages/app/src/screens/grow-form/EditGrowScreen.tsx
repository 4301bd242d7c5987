import { useTranslation } from 'react-i18next'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { IconButton } from '@/components/ui/IconButton'
import { useGrowDeletion } from '@/hooks/useGrowDeletion'
import { GrowFormScreen } from '@/screens/grow-form/GrowFormScreen'

export function EditGrowScreen() {
  const { t } = useTranslation()
  const askToDelete = useGrowDeletion()
  return (
    <GrowFromRoute>
      {(grow) => (
        <GrowFormScreen
          key={grow.id}
          grow={grow}
          action={
            <IconButton
              icon="delete-outline"
              label={t('grow.delete')}
              onPress={() => askToDelete(grow)}
            />
          }
        />
      )}
    </GrowFromRoute>
  )
}
