import { View, type ViewProps } from 'react-native'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'
import { CARD_SHADOW } from '@/theme/tokens'
import { cx } from '@/utils/join'

const CARD = 'rounded-card bg-card p-[16px]'

export function Card({ className, ...props }: ViewProps) {
  return <View className={cx(CARD, className)} style={CARD_SHADOW} {...props} />
}

export function TouchableCard({ className, ...props }: TouchableProps) {
  return (
    <Touchable
      showsDetails
      className={cx(CARD, className)}
      style={CARD_SHADOW}
      {...props}
    />
  )
}
