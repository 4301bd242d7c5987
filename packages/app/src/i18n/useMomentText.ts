import { dayOf, type Moment } from '@fanleaf/shared/calendar/moment'
import { useFormat } from '@/i18n/LocaleContext'

/** "7 Jun 2026, 20:15" */
export function useMomentText() {
  const format = useFormat()
  return (moment: Moment) =>
    `${format.day(dayOf(moment), 'full')}, ${format.time(moment)}`
}
