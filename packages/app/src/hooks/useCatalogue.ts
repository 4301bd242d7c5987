import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { indexTypos } from '@/services/strains/index-typos'
import { listCatalogue } from '@/services/strains/list-catalogue'

const KEPT = { gcTime: Number.POSITIVE_INFINITY }

/** The bundled strains. The first screen that asks loads them. */
export const useCatalogue = () =>
  useRead(queryKeys.catalogue, listCatalogue, KEPT)

/** Undefined while it is being built, which no search as typed waits for. */
export function useTypoIndex() {
  const { data } = useCatalogue()
  return useRead(queryKeys.typoIndex, indexTypos(data ?? []), {
    ...KEPT,
    enabled: data !== undefined,
  }).data
}
