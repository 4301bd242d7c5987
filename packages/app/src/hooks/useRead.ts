import { type QueryKey, useQuery } from '@tanstack/react-query'
import { type UseCase, useRun } from '@/contexts/ServicesContext'

/** A query over a use case that reads. */
export function useRead<A>(queryKey: QueryKey, useCase: UseCase<A>) {
  const run = useRun()
  return useQuery({ queryKey, queryFn: () => run(useCase) })
}
