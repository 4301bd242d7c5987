import { strainLibrary } from '@fanleaf/shared/strain/library'
import { type Criteria, searchStrains } from '@fanleaf/shared/strain/search'
import type { Listing } from '@fanleaf/shared/strain/terms'
import { useMemo } from 'react'
import { useTypoIndex } from '@/hooks/useCatalogue'
import { useOutline } from '@/hooks/useOutline'

export function useStrainSearch(
  catalogue: readonly Listing[],
  favoriteIds: ReadonlySet<string>,
  criteria: Criteria
) {
  const { ownStrains, strainNotes } = useOutline()
  const typos = useTypoIndex()
  const library = useMemo(
    () => strainLibrary(catalogue, ownStrains, strainNotes),
    [catalogue, ownStrains, strainNotes]
  )
  const found = useMemo(
    () => searchStrains({ library, favoriteIds, typos }, criteria),
    [library, favoriteIds, typos, criteria]
  )
  return { ...found, library, isPending: found.isNearMiss && !typos }
}
