import { momentAt } from '@fanleaf/shared/calendar/moment'
import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  type EntrySurroundings,
  readEntryDraft,
} from '@fanleaf/shared/entry/read-draft'
import { CareKind } from '@fanleaf/shared/entry/schema'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '@/components/layout/Forms'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { MomentField } from '@/components/ui/DateFields'
import { TextField } from '@/components/ui/TextField'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useFormat } from '@/i18n/LocaleContext'
import { DoseFields } from '@/screens/entry-form/components/DoseFields'
import { MeasurementFields } from '@/screens/entry-form/components/MeasurementFields'
import { PlantChooser } from '@/screens/entry-form/components/PlantChooser'
import { TypePicker } from '@/screens/entry-form/components/TypePicker'
import { saveEntries } from '@/services/entries/save-entries'
import { dotted } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

interface Props extends Omit<EntrySurroundings, 'units'> {
  initial: () => EntryDraft
  onSaved: () => void
  action?: ReactNode
}

export function EntryForm({ initial, onSaved, action, ...place }: Props) {
  const { t } = useTranslation()
  const surroundings = { ...place, units: useFormat().units }
  const { grow, plants, original } = place
  const form = useScreenForm({
    initial,
    read: (draft) => readEntryDraft(draft, surroundings, momentAt(new Date())),
    // Looking through the types of a new entry leaves nothing to lose.
    trivial: original ? [] : ['type', 'plantIds'],
    save: saveEntries,
    onSaved: (entries) => {
      onSaved()
      notifyDone(t('entry.saved', { count: entries.length }))
    },
  })
  const { type } = form.draft

  return (
    <FormScreen
      form={form}
      title={t(original ? 'entry.edit' : 'entry.new')}
      subtitle={dotted(plants.length === 1 && plants[0]?.name, grow.name)}
      action={action}
    >
      <TypePicker {...form.bind('type')} />
      {plants.length !== 1 && <PlantChooser form={form} plants={plants} />}
      {type === 'feeding' && <DoseFields form={form} />}
      <MeasurementFields key={type} form={form} surroundings={surroundings} />
      {type === 'care' && (
        <ChoiceField
          label={t('entry.careKind')}
          options={CareKind.literals}
          labelOf={(kind) => t(`terms.careKind.${kind}`)}
          {...form.bind('careKind')}
        />
      )}
      <MomentField label={t('entry.at')} {...form.bind('at')} />
      <TextField
        multiline
        label={t('common.note')}
        placeholder={t('common.optional')}
        {...form.bind('note')}
      />
    </FormScreen>
  )
}
