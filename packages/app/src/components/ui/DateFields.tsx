import { type Day, dayAt, noonOf } from '@fanleaf/shared/calendar/day'
import {
  dayOf,
  type Moment,
  momentAt,
  wallClockOf,
} from '@fanleaf/shared/calendar/moment'
import { PickerField } from '@/components/ui/picker/PickerField'
import type { PickerProps } from '@/components/ui/picker/picker-props'
import { useToday } from '@/contexts/TodayContext'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

interface Props<Value>
  extends Omit<PickerProps, 'mode' | 'text' | 'value' | 'onChange'> {
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

export function DayField({ value, onChange, ...props }: Props<Day>) {
  const format = useFormat()
  return (
    <PickerField
      {...props}
      mode="date"
      value={value && noonOf(value)}
      text={value && format.day(value, 'full')}
      onChange={(date) => onChange(date && dayAt(date))}
    />
  )
}

export function MomentField({ value, onChange, ...props }: Props<Moment>) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const dayText = (day: Day) =>
    day === today ? t('common.today') : format.day(day, 'weekday')
  return (
    <PickerField
      {...props}
      mode="datetime"
      value={value && wallClockOf(value)}
      text={value && `${dayText(dayOf(value))}, ${format.time(value)}`}
      onChange={(date) => onChange(date && momentAt(date))}
    />
  )
}
