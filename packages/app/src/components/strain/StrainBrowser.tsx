import { ALL_STRAINS, type Criteria } from '@fanleaf/shared/strain/search'
import { useReducer } from 'react'
import { View } from 'react-native'
import { Loaded } from '@/components/layout/Loaded'
import { COLUMN } from '@/components/layout/Screen'
import { type StrainActions, StrainList } from '@/components/strain/StrainList'
import { SearchField } from '@/components/ui/SearchField'
import { useCatalogue } from '@/hooks/useCatalogue'
import { useSettled } from '@/hooks/useSettled'
import { useTranslation } from '@/i18n/useTranslation'
import { cx } from '@/utils/join'

/** The search field above its filters and results. */
export function StrainBrowser({
  autoFocus,
  ...actions
}: StrainActions & { autoFocus?: boolean }) {
  const { t } = useTranslation()
  const [criteria, change] = useReducer(
    (old: Criteria, part: Partial<Criteria>) => ({ ...old, ...part }),
    ALL_STRAINS
  )
  // A letter shows at once and the list follows.
  const listed = useSettled(criteria, 0) ?? ALL_STRAINS

  return (
    <>
      <View className={cx(COLUMN, 'pb-3')}>
        <SearchField
          label={t('strain.search.label')}
          placeholder={t('strain.search.placeholder')}
          clearLabel={t('strain.search.clear')}
          autoFocus={autoFocus}
          value={criteria.text}
          onChange={(text) => change({ text })}
        />
      </View>
      <Loaded query={useCatalogue()} rowHeight={104}>
        {(catalogue) => (
          <StrainList
            catalogue={catalogue}
            criteria={listed}
            onChange={change}
            {...actions}
          />
        )}
      </Loaded>
    </>
  )
}
