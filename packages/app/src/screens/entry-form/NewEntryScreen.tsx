import { momentAt } from '@fanleaf/shared/calendar/moment'
import { newEntryDraft } from '@fanleaf/shared/entry/draft'
import { EntryType } from '@fanleaf/shared/entry/schema'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import { router, useLocalSearchParams } from 'expo-router'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { useOutline } from '@/hooks/useOutline'
import { EntryForm } from '@/screens/entry-form/components/EntryForm'
import type { NewEntryParams } from '@/utils/entry-routes'
import { goBack } from '@/utils/go-back'

export function NewEntryScreen() {
  return <GrowFromRoute>{(grow) => <NewEntry grow={grow} />}</GrowFromRoute>
}

function NewEntry({ grow }: { grow: Grow }) {
  const params = useLocalSearchParams<NewEntryParams>()
  const plants = useOutline().plants.filter(
    (plant) => plant.growId === grow.id && isRunning(plant)
  )
  const opener = plants.find(({ id }) => id === params.plantId)

  return (
    <EntryForm
      grow={grow}
      plants={plants}
      initial={() =>
        newEntryDraft(grow, {
          type:
            EntryType.literals.find((type) => type === params.type) ??
            'watering',
          plantIds: (opener ? [opener] : plants).map(({ id }) => id),
          at: momentAt(new Date()),
        })
      }
      onSaved={() =>
        opener ? router.dismissTo(`/plant/${opener.id}/diary`) : goBack()
      }
    />
  )
}
