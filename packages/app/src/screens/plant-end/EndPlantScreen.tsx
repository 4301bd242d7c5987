import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { type EndDraft, readEndDraft } from '@fanleaf/shared/plant/end-draft'
import { EarlyEnd } from '@fanleaf/shared/plant/schema'
import { FormScreen } from '@/components/layout/Forms'
import { RunningPlantFromRoute } from '@/components/plant/RunningPlantFromRoute'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { Aside } from '@/components/ui/Notice'
import { TextField } from '@/components/ui/TextField'
import { useToday } from '@/contexts/TodayContext'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useTranslation } from '@/i18n/useTranslation'
import { savePlant } from '@/services/plants/save-plant'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

export function EndPlantScreen() {
  return (
    <RunningPlantFromRoute>
      {(report) => <EndForm {...report} />}
    </RunningPlantFromRoute>
  )
}

function EndForm({ plant, digest }: PlantReport) {
  const { t } = useTranslation()
  const today = useToday()
  const form = useScreenForm({
    initial: (): EndDraft => ({ reason: undefined, date: today, note: '' }),
    read: (draft) => readEndDraft(draft, plant, digest, today),
    trivial: ['reason'],
    save: savePlant,
    onSaved: () => {
      goBack()
      notifyDone(t('harvest.end.saved'))
    },
  })

  return (
    <FormScreen
      form={form}
      title={t('harvest.end.action')}
      subtitle={plant.name}
    >
      <ChoiceField
        label={t('harvest.end.reason')}
        options={EarlyEnd.fields.reason.literals}
        labelOf={(reason) => t(`harvest.end.reasons.${reason}`)}
        {...form.bind('reason')}
      />
      <DayField label={t('common.date')} {...form.bind('date')} />
      <TextField
        multiline
        label={t('common.note')}
        placeholder={t('common.optional')}
        {...form.bind('note')}
      />
      <Aside text={t('harvest.end.hint')} />
    </FormScreen>
  )
}
