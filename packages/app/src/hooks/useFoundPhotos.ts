import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { listFoundPhotos } from '@/services/recovery/found-photos'

/** The photos that a recovery kept, though their entries were lost. */
export const useFoundPhotos = () =>
  useRead(queryKeys.foundPhotos, listFoundPhotos)
