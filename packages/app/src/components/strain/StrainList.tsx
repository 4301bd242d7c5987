import { matchedAliasOf } from '@fanleaf/shared/strain/relevance'
import type { Strain } from '@fanleaf/shared/strain/schema'
import { type Criteria, NO_FILTERS } from '@fanleaf/shared/strain/search'
import type { Listing } from '@fanleaf/shared/strain/terms'
import type { FlashListRef } from '@shopify/flash-list'
import { memo, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'
import { COLUMN, DockSpace } from '@/components/layout/Screen'
import { FilterChips } from '@/components/strain/FilterChips'
import { SortButton } from '@/components/strain/SortButton'
import { StrainCard } from '@/components/strain/StrainCard'
import { LIVE_REGION } from '@/components/ui/access/live-region'
import { Button } from '@/components/ui/Button'
import { List } from '@/components/ui/List'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useFavorites } from '@/hooks/useFavorites'
import { useStrainSearch } from '@/hooks/useStrainSearch'
import { useTranslation } from '@/i18n/useTranslation'

export interface StrainActions {
  onPick: (strain: Strain) => void
  /** Adds a strain of the grower's own, by the name they searched for. */
  onAdd: (name: string) => void
}

interface Props extends StrainActions {
  catalogue: readonly Listing[]
  criteria: Criteria
  onChange: (criteria: Partial<Criteria>) => void
}

export const StrainList = memo(function StrainList({
  catalogue,
  criteria,
  onChange,
  onPick,
  onAdd,
}: Props) {
  const { t } = useTranslation()
  const favorites = useFavorites()
  const { listings, query, library, isNearMiss, isPending, hiddenByFilters } =
    useStrainSearch(catalogue, favorites.ids, criteria)
  const list = useRef<FlashListRef<Listing>>(null)
  const name = criteria.text.trim()

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new search starts at the top
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [criteria])

  const header = (
    <View className={COLUMN}>
      <FilterChips filters={criteria} onChange={onChange} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
        <View {...LIVE_REGION} className="shrink">
          <Text variant="label">
            {isPending
              ? t('common.loading')
              : t(
                  isNearMiss && listings.length > 0
                    ? 'strain.search.nearMisses'
                    : 'strain.search.count',
                  { count: listings.length }
                )}
          </Text>
          <Text variant="caption" tone="muted">
            {t('strain.search.typical')}
          </Text>
        </View>
        <SortButton
          sort={criteria.sort}
          hasQuery={query.key !== ''}
          onChange={(sort) => onChange({ sort })}
        />
      </View>
    </View>
  )

  const footer = (
    <View className={COLUMN}>
      {listings.length === 0 && !isPending && (
        <Notice
          icon="search-off"
          title={t('strain.none.title')}
          message={t(`strain.none.${hiddenByFilters ? 'filtered' : 'unknown'}`)}
        >
          {hiddenByFilters > 0 && (
            <Button
              label={t('strain.none.clearFilters')}
              onPress={() => onChange(NO_FILTERS)}
            />
          )}
        </Notice>
      )}
      {name !== '' && !isPending && (
        <Button
          variant="tinted"
          icon="add"
          label={t('strain.own.addNamed', { name })}
          onPress={() => onAdd(name)}
        />
      )}
      <DockSpace />
    </View>
  )

  return (
    <List
      ref={list}
      data={listings}
      keyExtractor={({ strain }) => strain.id}
      // Every keystroke redraws the cards beyond the edge too.
      drawDistance={100}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <StrainCard
          strain={item.strain}
          alias={matchedAliasOf(item, query)}
          isOwn={library.ownIds.has(item.strain.id)}
          ownRating={library.ownRatings.get(item.strain.id)}
          favorites={favorites}
          onPress={onPick}
        />
      )}
    />
  )
})
