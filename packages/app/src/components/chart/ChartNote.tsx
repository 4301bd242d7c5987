import { View } from 'react-native'
import type { IconName } from '@/components/ui/Icon'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'

/** Stands where a plot can't. */
export function ChartNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={icon} />
      <Text tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  )
}
