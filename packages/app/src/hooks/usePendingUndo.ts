import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { getPendingUndo } from '@/services/backup/get-pending-undo'

/** The restore that can still be undone, if any. */
export const usePendingUndo = () =>
  useRead(queryKeys.pendingUndo, getPendingUndo).data
