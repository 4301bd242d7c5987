import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { listRuns } from '@/services/runs/list-runs'

export const useRuns = (plantIds: readonly string[]) =>
  useRead(queryKeys.runs(plantIds), listRuns(plantIds))
