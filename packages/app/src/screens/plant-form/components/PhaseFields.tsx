import { type PlantDraft, phaseDatesOf } from '@fanleaf/shared/plant/draft'
import { GrowingPhase, type Phase } from '@fanleaf/shared/plant/schema'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { useToday } from '@/contexts/TodayContext'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  form: Form<PlantDraft>
  /** A new plant can join mid-grow. Later, only its dates are corrected here. */
  isNew: boolean
}

export function PhaseFields({ form, isNew }: Props) {
  const { t } = useTranslation()
  const dates = phaseDatesOf(form.draft, useToday())
  return (
    <>
      {isNew && (
        <ChoiceField<Phase>
          label={t('plant.currentPhase')}
          options={GrowingPhase.literals}
          labelOf={(phase) => t(`terms.phase.${phase}`)}
          {...form.bind('phase')}
        />
      )}
      {dates.map(({ phase, date, isAssumed }) => (
        <DayField
          key={phase}
          label={t(`plant.since.${phase}`)}
          hint={isAssumed ? t('plant.assumedDate') : undefined}
          {...form.field(phase)}
          value={date}
          onChange={(day) =>
            form.patch({ since: { ...form.draft.since, [phase]: day } })
          }
        />
      ))}
    </>
  )
}
