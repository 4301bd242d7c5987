import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { cx } from '@/utils/join'

interface Props<Tab> {
  options: readonly Tab[]
  value: Tab
  onChange: (tab: Tab) => void
  labelOf: (tab: Tab) => string
}

export function SegmentedTabs<Tab extends string>({
  options,
  value,
  onChange,
  labelOf,
}: Props<Tab>) {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-[26px] bg-tint p-[3px]"
    >
      {options.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          label={labelOf(tab)}
          aria-selected={tab === value}
          className={cx(
            'grow items-center justify-center rounded-full px-1',
            tab === value ? 'bg-card' : 'bg-tint'
          )}
          onPress={() => onChange(tab)}
        >
          <Text
            isPinned
            variant={tab === value ? 'label' : 'small'}
            tone={tab === value ? 'ink' : 'muted'}
          >
            {labelOf(tab)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}
