import { type Day, shiftDay } from '@fanleaf/shared/calendar/day'
import { useToday } from '@/contexts/TodayContext'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

/** "Today", "Tomorrow" or "Sat 11 Apr". */
export function useDueText() {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  return (day: Day) => {
    if (day === today) return t('common.today')
    if (day === shiftDay(today, 1)) return t('todo.tomorrow')
    return format.day(day, 'weekday')
  }
}
