import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { startOfPhase } from '@fanleaf/shared/plant/history'
import {
  isStepBack,
  phaseChoices,
  phaseDraftOf,
  readPhaseDraft,
} from '@fanleaf/shared/plant/phase-draft'
import { useState } from 'react'
import { FormSheet } from '@/components/layout/Forms'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { Aside } from '@/components/ui/Notice'
import { useToday } from '@/contexts/TodayContext'
import { useForm } from '@/hooks/useForm'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { useFloweringLightOffer } from '@/screens/plant-overview/useFloweringLightOffer'
import { useHarvestRecordOffer } from '@/screens/plant-overview/useHarvestRecordOffer'
import { savePlant } from '@/services/plants/save-plant'
import { notifyDone } from '@/utils/notify'

export function PhaseSheet({
  report,
  onClose,
}: {
  report: PlantReport
  onClose: () => void
}) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  // The choices stay as they were while the saved plant comes in.
  const [{ plant, grow, digest }] = useState(report)
  const offerFloweringLight = useFloweringLightOffer(grow)
  const offerHarvestRecord = useHarvestRecordOffer()
  const choices = phaseChoices(plant)

  const form = useForm({
    initial: () => phaseDraftOf(plant, today),
    read: (draft) => readPhaseDraft(draft, plant, digest, today),
    save: savePlant,
    onSaved: (saved) => {
      onClose()
      notifyDone(t('plant.phase.saved'))
      if (!isStepBack(plant, saved.phase)) offerFloweringLight(saved)
      offerHarvestRecord(saved)
    },
  })
  const resumesFrom = startOfPhase(plant, form.draft.phase)

  return (
    <FormSheet form={form} title={t('plant.phase.change')} onClose={onClose}>
      <ChoiceField
        label={t('plant.phase.label')}
        options={choices}
        labelOf={(choice) => {
          const phase = t(`terms.phase.${choice}`)
          return isStepBack(plant, choice)
            ? t('plant.phase.back', { phase })
            : phase
        }}
        {...form.bind('phase')}
      />
      {resumesFrom ? (
        <Aside
          icon="undo"
          text={t('plant.phase.backHint', { date: format.day(resumesFrom) })}
        />
      ) : (
        <DayField label={t('common.date')} {...form.bind('date')} />
      )}
    </FormSheet>
  )
}
