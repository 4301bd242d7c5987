import { Icon, type IconName } from '@/components/ui/Icon'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'
import { cx } from '@/utils/join'

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** Without the tinted circle. */
  isBare?: boolean
}

export function IconButton({ icon, isBare, className, ...props }: Props) {
  return (
    <Touchable
      className={cx(
        'size-[44px] items-center justify-center rounded-full',
        !isBare && 'bg-tint',
        className
      )}
      {...props}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  )
}
