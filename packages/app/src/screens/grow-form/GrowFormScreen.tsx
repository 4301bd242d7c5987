import {
  growDraftOf,
  readGrowDraft,
  withLocation,
} from '@fanleaf/shared/grow/draft'
import { Grow, Medium, Photoperiod } from '@fanleaf/shared/grow/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { FormScreen } from '@/components/layout/Forms'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { Disclosure } from '@/components/ui/Disclosure'
import { NumberField } from '@/components/ui/NumberField'
import { TextField } from '@/components/ui/TextField'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { saveGrow } from '@/services/grows/save-grow'
import { notifyDone } from '@/utils/notify'

interface Props {
  grow?: Grow
  action?: ReactNode
}

export function GrowFormScreen({ grow, action }: Props) {
  const { t } = useTranslation()
  const { units } = useFormat()
  const form = useScreenForm({
    initial: () => growDraftOf(grow),
    read: (draft) => readGrowDraft(draft, grow, units),
    save: saveGrow,
    onSaved: ({ id }) => {
      if (grow) router.dismissTo(`/grow/${id}`)
      else router.replace(`/grow/${id}`)
      notifyDone(t('grow.saved'))
    },
  })
  const { waterEveryDays, leafOffsetC, lampWatts } = form.draft

  return (
    <FormScreen
      form={form}
      title={t(grow ? 'grow.edit' : 'grow.new')}
      action={action}
    >
      <TextField
        label={t('common.name')}
        placeholder={t('grow.nameExample')}
        autoFocus={!grow}
        {...form.bind('name')}
      />
      <ChoiceField
        label={t('grow.location')}
        options={Grow.fields.location.literals}
        labelOf={(location) => t(`terms.location.${location}`)}
        value={form.draft.location}
        onChange={(location) =>
          form.patch(grow ? { location } : withLocation(form.draft, location))
        }
      />
      <ChoiceField
        label={t('grow.medium')}
        options={Medium.literals}
        labelOf={(medium) => t(`terms.medium.${medium}`)}
        {...form.bind('medium')}
      />
      <ChoiceField
        label={t('grow.photoperiod')}
        hint={t('grow.photoperiodHint')}
        options={Photoperiod.literals}
        labelOf={(period) => t(`terms.photoperiod.${period}`)}
        {...form.bind('photoperiod')}
      />
      <DayField
        isOptional
        allowsFuture
        label={t('grow.startDate')}
        hint={t('common.optional')}
        {...form.bind('startDate')}
      />
      <Disclosure
        label={t('grow.extras')}
        isInUse={[waterEveryDays, leafOffsetC, lampWatts].some(
          (input) => input !== ''
        )}
      >
        <NumberField
          quantity="days"
          label={t('grow.waterEvery')}
          hint={t('grow.waterEveryHint')}
          placeholder={t('common.optional')}
          {...form.bind('waterEveryDays')}
        />
        <NumberField
          quantity="leafOffset"
          label={t('grow.leafOffset')}
          hint={t('grow.leafOffsetHint')}
          placeholder="0"
          {...form.bind('leafOffsetC')}
        />
        <NumberField
          quantity="watts"
          label={t('grow.lampWatts')}
          hint={t('grow.lampWattsHint')}
          placeholder={t('common.optional')}
          {...form.bind('lampWatts')}
        />
      </Disclosure>
    </FormScreen>
  )
}
