import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'

interface Props extends Pick<TouchableProps, 'label' | 'onPress'> {
  text: string
}

/** Something logged before, which one tap puts into the form. */
export function Suggestion({ text, ...props }: Props) {
  return (
    <Touchable className="max-w-full justify-center" {...props}>
      <View className="flex-row items-center gap-1 rounded-2xl border border-outline px-2 py-1.5">
        <Icon name="history" size={16} />
        <Text variant="label" tone="accent" className="shrink">
          {text}
        </Text>
      </View>
    </Touchable>
  )
}
