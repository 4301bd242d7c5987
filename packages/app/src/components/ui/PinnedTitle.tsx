import { View } from 'react-native'
import { Text } from '@/components/ui/Text'

const LONG = 32

/** The title of a header or sheet. A long one is smaller, and never shortened. */
export function PinnedTitle(props: { title: string; subtitle?: string }) {
  return (
    <View className="flex-1">
      <Text
        isPinned
        role="heading"
        variant={props.title.length > LONG ? 'strong' : 'title'}
      >
        {props.title}
      </Text>
      {props.subtitle ? (
        <Text isPinned variant="caption" tone="muted">
          {props.subtitle}
        </Text>
      ) : null}
    </View>
  )
}
