import type { Series } from '@fanleaf/shared/chart/series'
import { View } from 'react-native'
import { Swatch } from '@/components/chart/Swatch'
import { Text } from '@/components/ui/Text'

interface Props {
  series: readonly Series[]
  /** The one whose point is being read. */
  chosen: Series | undefined
}

export function Legend({ series, chosen }: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-2">
      {[...series.entries()].map(([place, one]) => (
        <View key={place} className="max-w-full flex-row items-center gap-2">
          <Swatch series={series} of={one} />
          <Text
            variant="caption"
            tone={one === chosen ? 'ink' : 'secondary'}
            className={one === chosen ? 'shrink underline' : 'shrink'}
          >
            {one.label}
          </Text>
        </View>
      ))}
    </View>
  )
}
