import { useMemo } from 'react'
import { useCommand } from '@/hooks/useCommand'
import { useOutline } from '@/hooks/useOutline'
import { setFavorite } from '@/services/strains/set-favorite'

export function useFavorites() {
  const { favorites } = useOutline()
  const { mutate } = useCommand(setFavorite)
  return useMemo(
    () => ({
      ids: new Set(favorites.map(({ strainId }) => strainId)),
      set: mutate,
    }),
    [favorites, mutate]
  )
}

export type Favorites = ReturnType<typeof useFavorites>
