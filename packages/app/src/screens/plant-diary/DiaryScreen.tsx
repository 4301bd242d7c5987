import type { Entry } from '@fanleaf/shared/entry/schema'
import { searchEntries } from '@fanleaf/shared/entry/search'
import { DIARY_FILTERS, type DiaryFilter } from '@fanleaf/shared/entry/types'
import { growDayOn, isRunning } from '@fanleaf/shared/plant/history'
import { useState } from 'react'
import { View } from 'react-native'
import { Loaded } from '@/components/layout/Loaded'
import { COLUMN } from '@/components/layout/Screen'
import { NewEntryFab } from '@/components/plant/NewEntryFab'
import { PlantTabScreen } from '@/components/plant/PlantTabScreen'
import { Timeline } from '@/components/timeline/Timeline'
import { ChoiceChips } from '@/components/ui/ChoiceChips'
import { Aside, Notice } from '@/components/ui/Notice'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useEntries } from '@/hooks/useEntries'
import { useSettled } from '@/hooks/useSettled'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { DiaryCard } from '@/screens/plant-diary/components/DiaryCard'
import { DiarySearch } from '@/screens/plant-diary/components/DiarySearch'
import { useAdditions } from '@/screens/plant-diary/useAdditions'
import { cx } from '@/utils/join'

export function DiaryScreen() {
  // No filter, search or scroll position may hide an entry that was just saved.
  const additions = useAdditions()
  return (
    <PlantTabScreen tab="diary">
      <Entries key={additions} />
      <NewEntryFab />
    </PlantTabScreen>
  )
}

// A search draws these first and the rest in a later task, so typing never waits for both.
const FIRST_MATCHES = 4

function Entries() {
  const { t } = useTranslation()
  const format = useFormat()
  const { plant, digest } = useOpenPlant()
  const [filter, setFilter] = useState<DiaryFilter>('all')
  const [query, setQuery] = useState('')
  const isSettled = (useSettled(query, 0) ?? '') === query
  const entries = useEntries(plant.id, filter)
  const isOpen = isRunning(plant)
  const why = digest.entryCount > 0 ? 'filtered' : isOpen ? 'new' : 'closed'

  const shownOf = (items: readonly Entry[]) => {
    const matches = searchEntries(items, query)
    return isSettled ? matches : matches.slice(0, FIRST_MATCHES)
  }

  const header = (
    <View className={cx(COLUMN, 'gap-3 pb-1')}>
      {digest.entryCount > 0 && <DiarySearch onSearch={setQuery} />}
      <ChoiceChips
        label={t('entry.filter.label')}
        options={DIARY_FILTERS}
        value={filter}
        onChange={setFilter}
        labelOf={(option) => t(`entry.filter.${option}`)}
      />
      {!isOpen && <Aside icon="lock" text={t('entry.readOnly')} />}
    </View>
  )

  return (
    <Loaded query={entries}>
      {(items) => (
        <Timeline
          items={shownOf(items)}
          entryOf={(entry) => entry}
          headingOf={(day) => ({
            title: t('plant.day', { day: growDayOn(plant, day) }),
            aside: format.day(day, 'weekday'),
          })}
          renderCard={(entry) => <DiaryCard entry={entry} />}
          header={header}
          empty={
            <Notice
              icon="menu-book"
              title={t(`entry.empty.${why}.title`)}
              message={t(
                why === 'filtered' && query
                  ? 'logging.search.noMatch'
                  : `entry.empty.${why}.message`
              )}
            />
          }
        />
      )}
    </Loaded>
  )
}
