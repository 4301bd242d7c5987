import type { Day } from '@fanleaf/shared/calendar/day'
import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { ENTRY_TYPES } from '@fanleaf/shared/entry/types'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { COLUMN, DockSpace } from '@/components/layout/Screen'
import { IconCircle } from '@/components/ui/IconCircle'
import { List } from '@/components/ui/List'
import { Text } from '@/components/ui/Text'

interface Props<Item> {
  /** Newest first. */
  items: readonly Item[]
  entryOf: (item: Item) => Entry
  headingOf: (day: Day) => { title: string; aside?: string }
  renderCard: (item: Item) => ReactNode
  header?: ReactElement
  empty: ReactElement
}

/** Entries grouped by day. Only the rows in view are worked out. */
export function Timeline<Item>({
  items,
  entryOf,
  headingOf,
  renderCard,
  header,
  empty,
}: Props<Item>) {
  const dayAtIndex = (index: number) => {
    const item = items[index]
    return item && dayOf(entryOf(item).at)
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => entryOf(item).id}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={DockSpace}
      renderItem={({ item, index }) => {
        const entry = entryOf(item)
        const day = dayOf(entry.at)
        const heading = day !== dayAtIndex(index - 1) && headingOf(day)
        return (
          <View className={COLUMN}>
            {heading && (
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-2 pb-2">
                <Text role="heading" aria-level={2} variant="strong">
                  {heading.title}
                </Text>
                <Text variant="small" tone="muted">
                  {heading.aside}
                </Text>
              </View>
            )}
            <View className="flex-row gap-[12px]">
              <View className="items-center gap-1 pb-1">
                <IconCircle icon={ENTRY_TYPES[entry.type].icon} />
                <View className="w-[2px] flex-1 bg-line" />
              </View>
              <View className="flex-1 pb-2">{renderCard(item)}</View>
            </View>
          </View>
        )
      }}
    />
  )
}
