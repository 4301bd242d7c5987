import { momentAt } from '@fanleaf/shared/calendar/moment'
import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  type EntrySurroundings,
  readEntryDraft,
} from '@fanleaf/shared/entry/read-draft'
import { CareKind } from '@fanleaf/shared/entry/schema'
import { isWatering } from '@fanleaf/shared/entry/types'
import { readPhotoDraft } from '@fanleaf/shared/photo/read-draft'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { FormScreen } from '@/components/layout/Forms'
import { PhotoPreview } from '@/components/photo/PhotoPreview'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { MomentField } from '@/components/ui/DateFields'
import { TextField } from '@/components/ui/TextField'
import { useClockTick } from '@/hooks/useClockTick'
import { useRecentEntries } from '@/hooks/useEntries'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useUndo } from '@/hooks/useUndo'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { AmountFields } from '@/screens/entry-form/components/AmountFields'
import { FeedingFields } from '@/screens/entry-form/components/FeedingFields'
import {
  MeasurementFields,
  RunoffFields,
} from '@/screens/entry-form/components/MeasurementFields'
import { PhotoFields } from '@/screens/entry-form/components/PhotoFields'
import { PlantChooser } from '@/screens/entry-form/components/PlantChooser'
import { TypePicker } from '@/screens/entry-form/components/TypePicker'
import { revertEntries } from '@/services/entries/revert-entries'
import { saveEntries } from '@/services/entries/save-entries'
import { dotted } from '@/utils/join'

interface Props extends Omit<EntrySurroundings, 'units'> {
  initial: () => EntryDraft
  onSaved: () => void
  action?: ReactNode
}

export function EntryForm({ initial, onSaved, action, ...place }: Props) {
  const { t } = useTranslation()
  const surroundings = { ...place, units: useFormat().units }
  const { grow, plants, original } = place
  const recent = useRecentEntries(grow.id)
  const offerUndo = useUndo(revertEntries)
  const form = useScreenForm({
    initial,
    read: (draft) =>
      (draft.type === 'photo' && !original ? readPhotoDraft : readEntryDraft)(
        draft,
        surroundings,
        momentAt(new Date())
      ),
    // Looking through the types of a new entry leaves nothing to lose.
    trivial: original ? [] : ['type', 'plantIds'],
    save: saveEntries,
    onSaved: (entries) => {
      onSaved()
      offerUndo(t('entry.saved', { count: entries.length }), {
        before: original ? [original] : [],
        after: entries,
      })
    },
  })
  // A form that was opened yesterday must not date today's reading.
  useClockTick((now) => {
    if (!original && !form.isDirty) form.prefill({ at: momentAt(now) })
  })
  const { type, plantIds } = form.draft
  const fields = {
    form,
    surroundings,
    // To an old entry, the latest values aren't the last ones.
    recent: original
      ? []
      : recent.filter(({ plantId }) => plantIds.includes(plantId)),
  }

  return (
    <FormScreen
      form={form}
      title={t(original ? 'entry.edit' : 'entry.new')}
      subtitle={dotted(plants.length === 1 && plants[0]?.name, grow.name)}
      action={action}
    >
      {original?.photoUri ? (
        <PhotoPreview
          name={original.photoUri}
          folder="photos"
          className="h-[320px]"
        />
      ) : (
        <TypePicker isNew={!original} {...form.bind('type')} />
      )}
      {plants.length !== 1 && <PlantChooser form={form} plants={plants} />}
      <Fragment key={type}>
        {isWatering({ type }) && <AmountFields {...fields} />}
        {!original && <PhotoFields form={form} />}
        {type === 'feeding' && <FeedingFields {...fields} recent={recent} />}
        <MeasurementFields {...fields} />
      </Fragment>
      {type === 'care' && (
        <ChoiceField
          label={t('entry.careKind')}
          options={CareKind.literals}
          labelOf={(kind) => t(`terms.careKind.${kind}`)}
          {...form.bind('careKind')}
        />
      )}
      <View className="flex-row-reverse flex-wrap gap-x-3 gap-y-4">
        {isWatering({ type }) && <RunoffFields {...fields} />}
        {!(type === 'photo' && form.draft.photos) && (
          <MomentField
            label={t('entry.at')}
            className="max-w-full grow basis-60"
            {...form.bind('at')}
          />
        )}
      </View>
      <TextField
        multiline
        label={t('common.note')}
        placeholder={t('common.optional')}
        {...form.bind('note')}
      />
    </FormScreen>
  )
}
