import { momentAt } from '@fanleaf/shared/calendar/moment'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { useState } from 'react'
import { FormSheet } from '@/components/layout/Forms'
import { Button } from '@/components/ui/Button'
import { PickerField } from '@/components/ui/picker/PickerField'
import { useForm } from '@/hooks/useForm'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { saveGrow } from '@/services/grows/save-grow'
import { notifyDone } from '@/utils/notify'

/** That minute as a date on a day without a clock change, and in words. */
function useClock(minute: number | undefined) {
  const format = useFormat()
  const value =
    minute === undefined ? undefined : new Date(2024, 0, 1, 0, minute)
  return { value, text: value && format.time(momentAt(value)) }
}

export function LightsOnButton({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const time = useClock(grow.lightsOnMinute).text
  return (
    <>
      <Button
        isCompact
        variant="tinted"
        icon="wb-twilight"
        label={time ? t('sensor.lights.at', { time }) : t('sensor.lights.set')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LightsOnSheet grow={grow} onClose={() => setOpen(false)} />}
    </>
  )
}

function LightsOnSheet({ grow, onClose }: { grow: Grow; onClose: () => void }) {
  const { t } = useTranslation()
  const form = useForm({
    initial: () => ({ lightsOnMinute: grow.lightsOnMinute }),
    read: (draft) => ({ value: { ...grow, ...draft }, problems: {} }),
    save: saveGrow,
    onSaved: () => {
      onClose()
      notifyDone(t('grow.saved'))
    },
  })
  return (
    <FormSheet form={form} title={t('sensor.lights.title')} onClose={onClose}>
      <PickerField
        isOptional
        mode="time"
        label={t('sensor.lights.label')}
        hint={t('sensor.lights.hint', { photoperiod: grow.photoperiod })}
        {...useClock(form.draft.lightsOnMinute)}
        onChange={(date) =>
          form.patch({
            lightsOnMinute: date && date.getHours() * 60 + date.getMinutes(),
          })
        }
      />
    </FormSheet>
  )
}
