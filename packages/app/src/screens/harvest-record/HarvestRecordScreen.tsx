import { harvestDraftOf, readHarvestDraft } from '@fanleaf/shared/harvest/draft'
import { RECORD_DATES } from '@fanleaf/shared/harvest/record'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { FormScreen } from '@/components/layout/Forms'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { DayField } from '@/components/ui/DateFields'
import { Field, FieldRow, HALF } from '@/components/ui/Field'
import { Aside } from '@/components/ui/Notice'
import { NumberField } from '@/components/ui/NumberField'
import { StarRating } from '@/components/ui/StarRating'
import { TextField } from '@/components/ui/TextField'
import { useToday } from '@/contexts/TodayContext'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { savePlant } from '@/services/plants/save-plant'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

export function HarvestRecordScreen() {
  return (
    <PlantFromRoute>
      {({ plant }) => <RecordForm key={plant.id} plant={plant} />}
    </PlantFromRoute>
  )
}

function RecordForm({ plant }: { plant: Plant }) {
  const { t } = useTranslation()
  const { units } = useFormat()
  const today = useToday()
  const form = useScreenForm({
    initial: () => harvestDraftOf(plant, today),
    read: (draft) => readHarvestDraft(draft, plant, units, today),
    save: savePlant,
    onSaved: () => {
      goBack()
      notifyDone(t('harvest.saved'))
    },
  })

  return (
    <FormScreen form={form} title={t('harvest.record')} subtitle={plant.name}>
      <Aside text={t(plant.harvestedAt ? 'harvest.hint' : 'harvest.kept')} />
      <FieldRow>
        <NumberField
          quantity="weight"
          label={t('harvest.wetG')}
          autoFocus={!plant.harvest}
          className={HALF}
          {...form.bind('wetG')}
        />
        <NumberField
          quantity="weight"
          label={t('harvest.dryG')}
          className={HALF}
          {...form.bind('dryG')}
        />
      </FieldRow>
      {RECORD_DATES.map((field) => (
        <DayField
          key={field}
          isOptional
          label={t(`harvest.${field}`)}
          {...form.bind(field)}
        />
      ))}
      <Field label={t('harvest.rating')}>
        <StarRating
          label={t('harvest.rating')}
          value={form.draft.rating}
          onChange={(rating) => form.patch({ rating })}
        />
      </Field>
      <TextField
        multiline
        label={t('harvest.note')}
        placeholder={t('harvest.noteExample')}
        {...form.bind('note')}
      />
    </FormScreen>
  )
}
