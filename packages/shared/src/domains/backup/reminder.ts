import { type Day, daysBetween, earlierDay, laterDay } from '../calendar/day'
import { dayOf, instantOf, type Moment } from '../calendar/moment'
import { COLLECTION_NAMES, type Outline } from '../diary/schema'
import { lastDayOf } from '../plant/history'
import type { Settings } from '../settings/schema'
import { isEditedAfter, type Stamped } from './records'

const REMIND_AFTER_DAYS = 14

const isLongAgo = (day: Day, today: Day) =>
  daysBetween(day, today) >= REMIND_AFTER_DAYS

/** A clock that ran ahead must not silence the reminder. Travel gains a day. */
const believable = (moment: Moment | undefined, today: Day) =>
  moment && daysBetween(today, dayOf(moment)) <= 1 ? moment : undefined

/** A full backup and a dismissal each give two weeks of quiet. */
export const isReminderQuiet = (settings: Settings, today: Day) =>
  [settings.lastFullBackupAt, settings.backupReminderDismissedAt]
    .map((moment) => believable(moment, today))
    .some((moment) => moment && !isLongAgo(dayOf(moment), today))

function unsavedByDate({ plants, digests }: Outline, backedUp?: Day) {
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
  return since
}

/**
 * The day since which changes are in no full backup, once that is two weeks
 * ago; otherwise undefined. The outline doesn't show what was written since
 * under an earlier date, so such entries count only if handed in.
 */
export function backupDueSince(
  outline: Outline,
  today: Day,
  entries: readonly Stamped[] = []
) {
  if (isReminderQuiet(outline.settings, today)) return undefined
  const backedUpAt = believable(outline.settings.lastFullBackupAt, today)
  let since = unsavedByDate(outline, backedUpAt && dayOf(backedUpAt))
  if (backedUpAt) {
    const edited = entries
      .concat(...COLLECTION_NAMES.map((name) => outline[name]))
      .filter(isEditedAfter(instantOf(backedUpAt)))
    for (const day of edited.map(({ updatedAt }) => dayOf(updatedAt)))
      since = since ? earlierDay(since, day) : day
  }
  return since && isLongAgo(since, today) ? since : undefined
}
