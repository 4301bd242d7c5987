import { Pressable, type PressableProps } from 'react-native'
import { controlProps } from '@/components/ui/access/control-props'
import { cx } from '@/utils/join'

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  label: string
}

/** The base of every control: labelled, thumb-sized, and dimmed when pressed. */
export function Touchable({
  label,
  role = 'button',
  className,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={cx(
        'min-h-[44px] min-w-[44px] active:opacity-70',
        !!props.disabled && 'opacity-50',
        className
      )}
      {...controlProps(role, props.accessibilityHint)}
      {...props}
    />
  )
}
