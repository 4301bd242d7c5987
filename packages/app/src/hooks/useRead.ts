import {
  type QueryKey,
  type UseQueryOptions,
  useQuery,
} from '@tanstack/react-query'
import { type UseCase, useRun } from '@/contexts/ServicesContext'

/** A query over a use case that reads. */
export function useRead<A>(
  queryKey: QueryKey,
  useCase: UseCase<A>,
  options?: Omit<UseQueryOptions<A>, 'queryKey' | 'queryFn'>
) {
  const run = useRun()
  return useQuery({ queryKey, queryFn: () => run(useCase), ...options })
}
