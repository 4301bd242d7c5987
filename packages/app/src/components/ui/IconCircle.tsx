import { View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { cx } from '@/utils/join'

const GROUNDS = { tint: 'bg-tint', card: 'bg-card', danger: 'bg-red-soft' }

interface Props {
  icon: IconName
  ground?: keyof typeof GROUNDS
  isLarge?: boolean
}

export function IconCircle({ icon, ground = 'tint', isLarge }: Props) {
  return (
    <View
      className={cx(
        'items-center justify-center rounded-full',
        GROUNDS[ground],
        isLarge ? 'size-[72px]' : 'size-[40px]'
      )}
    >
      <Icon
        name={icon}
        size={isLarge ? 32 : 20}
        color={ground === 'danger' ? 'red' : 'accent'}
      />
    </View>
  )
}
