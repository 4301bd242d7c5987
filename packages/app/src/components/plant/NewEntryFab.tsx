import type { EntryType } from '@fanleaf/shared/entry/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import { Dock } from '@/components/layout/Screen'
import { Fab } from '@/components/ui/Fab'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useTranslation } from '@/i18n/useTranslation'
import { openNewEntry } from '@/utils/entry-routes'

export function NewEntryFab({ type }: { type?: EntryType }) {
  const { t } = useTranslation()
  const { plant } = useOpenPlant()
  if (!isRunning(plant)) return null
  return (
    <Dock>
      <Fab
        label={t('entry.new')}
        onPress={() =>
          openNewEntry({ growId: plant.growId, plantId: plant.id, type })
        }
      />
    </Dock>
  )
}
