import { type Digest, EMPTY_DIGEST } from '@fanleaf/shared/entry/digest'
import type { Grow } from '@fanleaf/shared/grow/schema'
import {
  type PlantDraft,
  plantDraftOf,
  readPlantDraft,
  withStrain,
} from '@fanleaf/shared/plant/draft'
import { expectedHarvestOf } from '@fanleaf/shared/plant/outlook'
import { Plant } from '@fanleaf/shared/plant/schema'
import type { ReactNode } from 'react'
import { FormScreen } from '@/components/layout/Forms'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { Disclosure } from '@/components/ui/Disclosure'
import { FieldRow, HALF } from '@/components/ui/Field'
import { Aside } from '@/components/ui/Notice'
import { NumberField } from '@/components/ui/NumberField'
import { TextField } from '@/components/ui/TextField'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { OwnDays } from '@/screens/plant-form/components/OwnDays'
import { PhaseFields } from '@/screens/plant-form/components/PhaseFields'
import { StrainLinkField } from '@/screens/plant-form/components/StrainLinkField'
import { savePlant } from '@/services/plants/save-plant'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

interface Props {
  grow: Grow
  plant?: Plant
  digest?: Digest
  action?: ReactNode
}

export function PlantForm({
  grow,
  plant,
  digest = EMPTY_DIGEST,
  action,
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const { plants } = useOutline()
  const today = useToday()
  const read = (draft: PlantDraft) =>
    readPlantDraft(draft, { growId: grow.id, original: plant, digest, today })
  const form = useScreenForm({
    initial: () => plantDraftOf(plant, today),
    read,
    trivial: ['isTypeChosen'],
    save: savePlant,
    onSaved: () => {
      goBack()
      notifyDone(t('plant.saved'))
    },
  })
  // The harvest date needn't wait for a name.
  const plan = read({ ...form.draft, name: grow.name }).value

  return (
    <FormScreen
      form={form}
      title={t(plant ? 'plant.edit' : 'plant.new')}
      subtitle={grow.name}
      action={action}
    >
      <TextField
        label={t('common.name')}
        placeholder={t('plant.nameExample')}
        autoFocus={!plant}
        {...form.bind('name')}
      />
      <StrainLinkField
        name={form.draft.strainName}
        onChange={(strain) =>
          form.patch(withStrain(form.draft, strain, plant, plants))
        }
      />
      <ChoiceField
        label={t('plant.type')}
        options={Plant.fields.type.literals}
        labelOf={(type) => t(`terms.plantType.${type}`)}
        value={form.draft.type}
        onChange={(type) => form.patch({ type, isTypeChosen: true })}
      />
      <DayField
        label={t('plant.germinationDate')}
        {...form.bind('germinationDate')}
      />
      <PhaseFields form={form} isNew={!plant} />
      {form.draft.type === 'photoperiod' ? (
        <FieldRow>
          <NumberField
            quantity="vegDays"
            label={t('plant.vegDays')}
            className={HALF}
            {...form.bind('vegDaysPlanned')}
          />
          <NumberField
            quantity="days"
            label={t('plant.flowerDays')}
            className={HALF}
            {...form.bind('flowerDaysPlanned')}
          />
        </FieldRow>
      ) : (
        <NumberField
          quantity="days"
          label={t('plant.totalDays')}
          {...form.bind('autoTotalDays')}
        />
      )}
      <OwnDays strainId={form.draft.strainId} type={form.draft.type} />
      {plan && !plan.harvestedAt && !plan.ended && (
        <Aside
          icon="event"
          text={t('plant.expectedHarvest', {
            date: format.day(expectedHarvestOf(plan)),
          })}
        />
      )}
      <Disclosure
        label={t('plant.ownInterval')}
        isInUse={form.draft.waterEveryDays !== ''}
      >
        <NumberField
          quantity="days"
          label={t('grow.waterEvery')}
          hint={t('plant.ownIntervalHint')}
          placeholder={grow.waterEveryDays?.toString()}
          {...form.bind('waterEveryDays')}
        />
      </Disclosure>
    </FormScreen>
  )
}
