import { type Day, daysBetween, earlierDay, laterDay } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import type { Outline } from '../diary/schema'
import { lastDayOf } from '../plant/history'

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
  const isSaved = (day: Day | undefined) => backedUp && day && day <= backedUp
  const unsavedFrom = (day: Day) => laterDay(day, backedUp ?? day)
  let since: Day | undefined
  for (const plant of plants) {
    // Its own dates rule out most plants, whose digests then stay undecoded.
    if (since && since <= unsavedFrom(plant.germinationDate)) continue
    if (isSaved(lastDayOf(plant))) continue
    const { firstDay, lastDay } = digests.get(plant.id) ?? {}
    if (!firstDay || isSaved(lastDay)) continue
    const from = unsavedFrom(firstDay)
    since = since ? earlierDay(since, from) : from
  }
  return since && isLongAgo(since) ? since : undefined
}
