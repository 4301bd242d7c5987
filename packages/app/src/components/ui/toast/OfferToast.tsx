import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useIsNarrow } from '@/components/ui/useIsNarrow'
import { FLOATING_SHADOW } from '@/theme/tokens'

interface Props {
  message: string
  label: string
  icon?: IconName
  onPress: () => void
}

/** A toast with a button, such as Undo. */
export function OfferToast({ message, label, icon, onPress }: Props) {
  // There a worded button would stretch the toast down over the content.
  const isNarrow = useIsNarrow()
  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-[28px] border border-outline bg-tint p-[4px] pl-[16px]"
      style={FLOATING_SHADOW}
    >
      <Text variant="label" className="max-w-full grow basis-20">
        {message}
      </Text>
      {isNarrow && icon ? (
        <Touchable
          label={label}
          className="items-center justify-center rounded-full bg-fill"
          onPress={onPress}
        >
          <Icon name={icon} size={22} color="on-fill" />
        </Touchable>
      ) : (
        <Button isCompact label={label} onPress={onPress} />
      )}
    </View>
  )
}
