import { type Day, daysBetween, earlierDay, laterDay } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import type { Outline } from '../diary/schema'

const REMIND_AFTER_DAYS = 14

/**
 * The day since which entries are in no full backup, once that is two weeks
 * ago; otherwise undefined. A dismissal gives two weeks of quiet.
 */
export function backupDueSince(
  { settings, plants, digests }: Outline,
  today: Day
) {
  const isLongAgo = (day: Day) => daysBetween(day, today) >= REMIND_AFTER_DAYS
  const { lastFullBackupAt, backupReminderDismissedAt: dismissedAt } = settings
  if (dismissedAt && !isLongAgo(dayOf(dismissedAt))) return undefined

  const backedUp = lastFullBackupAt && dayOf(lastFullBackupAt)
  let since: Day | undefined
  for (const { id } of plants) {
    const { firstDay, lastDay } = digests.get(id) ?? {}
    if (!firstDay || !lastDay || (backedUp && lastDay <= backedUp)) continue
    const from = backedUp ? laterDay(firstDay, backedUp) : firstDay
    since = since ? earlierDay(since, from) : from
  }
  return since && isLongAgo(since) ? since : undefined
}
