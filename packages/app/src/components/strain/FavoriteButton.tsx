import type { Strain } from '@fanleaf/shared/strain/schema'
import { IconButton } from '@/components/ui/IconButton'
import type { Favorites } from '@/hooks/useFavorites'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  strain: Strain
  favorites: Favorites
  isBare?: boolean
}

export function FavoriteButton({ strain, favorites, isBare }: Props) {
  const { t } = useTranslation()
  const isFavorite = favorites.ids.has(strain.id)
  return (
    <IconButton
      isBare={isBare}
      role="checkbox"
      aria-checked={isFavorite}
      icon={isFavorite ? 'favorite' : 'favorite-border'}
      label={t('strain.favorite', { name: strain.name })}
      onPress={() =>
        favorites.set({ strainId: strain.id, isFavorite: !isFavorite })
      }
    />
  )
}
