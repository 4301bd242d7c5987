import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { IconButton } from '@/components/ui/IconButton'
import { usePlantDeletion } from '@/hooks/usePlantDeletion'
import { useTranslation } from '@/i18n/useTranslation'
import { PlantForm } from '@/screens/plant-form/components/PlantForm'

export function EditPlantScreen() {
  return (
    <PlantFromRoute>
      {(report) => (
        <PlantForm
          key={report.plant.id}
          grow={report.grow}
          plant={report.plant}
          digest={report.digest}
          action={<DeleteButton report={report} />}
        />
      )}
    </PlantFromRoute>
  )
}

function DeleteButton({ report }: { report: PlantReport }) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon="delete-outline"
      label={t('plant.delete')}
      onPress={usePlantDeletion(report)}
    />
  )
}
