import {
  backupDueSince,
  isReminderQuiet,
} from '@fanleaf/shared/backup/reminder'
import { instantOf } from '@fanleaf/shared/calendar/moment'
import { useToday } from '@/contexts/TodayContext'
import { queryKeys } from '@/hooks/query-keys'
import { useOutline } from '@/hooks/useOutline'
import { useRead } from '@/hooks/useRead'
import { useSettled } from '@/hooks/useSettled'
import { listEditedEntries } from '@/services/entries/list-edited-entries'

/** By then the first screen is drawn. */
const READ_DELAY_MS = 500

/** It reads entries only where the outline leaves the answer open. */
export function useBackupDueSince() {
  const outline = useOutline()
  const today = useToday()
  const { lastFullBackupAt } = outline.settings
  const known = backupDueSince(outline, today)
  const isOpen =
    lastFullBackupAt && !known && !isReminderQuiet(outline.settings, today)
  const after = useSettled(
    isOpen ? instantOf(lastFullBackupAt) : undefined,
    READ_DELAY_MS
  )
  const { data: entries } = useRead(
    queryKeys.editedEntries(after),
    listEditedEntries(after ?? 0),
    { enabled: after !== undefined }
  )
  return known ?? (entries && backupDueSince(outline, today, entries))
}
