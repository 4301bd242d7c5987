import { queryOptions, useSuspenseQuery } from '@tanstack/react-query'
import { type Run, useRun } from '@/contexts/ServicesContext'
import { queryKeys } from '@/hooks/query-keys'
import { getOutline } from '@/services/diary/get-outline'

export const outlineQuery = (run: Run) =>
  queryOptions({ queryKey: queryKeys.outline, queryFn: () => run(getOutline) })

/** Grows, plants, settings and the like. The root loads them before any screen. */
export const useOutline = () => useSuspenseQuery(outlineQuery(useRun())).data
