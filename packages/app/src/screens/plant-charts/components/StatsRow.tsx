import { View } from 'react-native'
import { Text } from '@/components/ui/Text'

export interface Figures {
  /** Whose figures they are, unless that goes without saying. */
  source: string | undefined
  cells: readonly { name: string; shown: string }[]
  spokenLabel: string
}

export function StatsRow({ source, cells, spokenLabel }: Figures) {
  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel}
      className="gap-1 border-line border-t pt-3"
    >
      {source && (
        <Text variant="tag" tone="secondary">
          {source}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-y-1">
        {cells.map(({ name, shown }) => (
          <View key={name} className="min-w-[25%] pr-2">
            <Text variant="caption" tone="muted">
              {name}
            </Text>
            <Text variant="strong">{shown}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
