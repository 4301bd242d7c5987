import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import { recipientsOf } from '@fanleaf/shared/entry/read-draft'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

export function PlantChooser({
  form,
  plants,
}: {
  form: Form<EntryDraft>
  plants: readonly Plant[]
}) {
  const { t } = useTranslation()
  const { value: plantIds, onChange, ...field } = form.bind('plantIds')
  const everyId = plants.map(({ id }) => id)
  const choosable = recipientsOf({ ...form.draft, plantIds: everyId }, plants)
  const chosen = recipientsOf(form.draft, plants)
  const hasAll = chosen.length > 0 && chosen.length === choosable.length
  const tooYoung = spoken(
    ...plants.map((plant) => !choosable.includes(plant) && plant.name)
  )
  const hint =
    plants.length === 0
      ? t('entry.needsPlant')
      : tooYoung && t('entry.notGerminated', { names: tooYoung })

  return (
    <Field label={t('entry.plants')} hint={hint} {...field}>
      <View
        role="group"
        aria-label={t('entry.plants')}
        className="flex-row flex-wrap gap-2"
      >
        <Chip
          role="checkbox"
          label={t('entry.allPlants')}
          isOn={hasAll}
          onPress={() => onChange(hasAll ? [] : everyId)}
        />
        {plants.map((plant) => (
          <Chip
            key={plant.id}
            role="checkbox"
            label={plant.name}
            isOn={chosen.includes(plant)}
            disabled={!choosable.includes(plant)}
            onPress={() =>
              onChange(
                chosen.includes(plant)
                  ? plantIds.filter((id) => id !== plant.id)
                  : [...plantIds, plant.id]
              )
            }
          />
        ))}
      </View>
    </Field>
  )
}
