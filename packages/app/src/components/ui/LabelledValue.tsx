import { View } from 'react-native'
import { Text } from '@/components/ui/Text'

/** A line of a card: what it is at the start, its value at the end. */
export function LabelledValue({
  label,
  value,
}: {
  label: string
  value: string
}) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small" tone="muted" className="max-w-full">
        {label}
      </Text>
      <Text variant="label" className="max-w-full">
        {value}
      </Text>
    </View>
  )
}
