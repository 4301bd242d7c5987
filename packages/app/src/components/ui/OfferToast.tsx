import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { FLOATING_SHADOW } from '@/theme/tokens'

interface Props {
  message: string
  label: string
  onPress: () => void
}

/** A toast with a button, such as Undo. */
export function OfferToast({ message, label, onPress }: Props) {
  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-[28px] border border-line bg-tint p-[4px] pl-[16px]"
      style={FLOATING_SHADOW}
    >
      <Text variant="label" className="shrink grow basis-20">
        {message}
      </Text>
      <Button isCompact label={label} onPress={onPress} />
    </View>
  )
}
