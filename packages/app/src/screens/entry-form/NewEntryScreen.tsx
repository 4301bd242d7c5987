import { momentAt } from '@fanleaf/shared/calendar/moment'
import { newEntryDraft } from '@fanleaf/shared/entry/draft'
import {
  lastWateringsOf,
  poursOf,
  repeatOf,
} from '@fanleaf/shared/entry/repeat'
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
  const outline = useOutline()
  const plants = outline.plants.filter(
    (plant) => plant.growId === grow.id && isRunning(plant)
  )
  const opener = plants.find(({ id }) => id === params.plantId)

  function initial() {
    const ids = opener ? [opener.id] : params.repeat?.split(',')
    const chosen = plants.filter(({ id }) => ids?.includes(id))
    const [pour] = params.repeat
      ? poursOf(lastWateringsOf(outline, chosen))
      : []
    const draft = newEntryDraft(grow, {
      type:
        EntryType.literals.find((type) => type === params.type) ?? 'watering',
      plantIds: (chosen.length > 0 ? chosen : plants).map(({ id }) => id),
      at: momentAt(new Date()),
    })
    return pour ? { ...draft, ...repeatOf(pour) } : draft
  }

  return (
    <EntryForm
      grow={grow}
      plants={plants}
      initial={initial}
      onSaved={() =>
        opener ? router.dismissTo(`/plant/${opener.id}/diary`) : goBack()
      }
    />
  )
}
