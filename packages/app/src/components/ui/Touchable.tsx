import { Platform, Pressable, type PressableProps } from 'react-native'
import { choiceKeys } from '@/components/ui/access/choice-keys'
import { cx } from '@/utils/join'

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  label: string
  /**
   * It shows more than its label says. A browser, which drops hints and whose
   * voice control goes by what is written, then names it by all of its text.
   */
  showsDetails?: boolean
}

/** The base of every control: labelled, thumb-sized, and dimmed when pressed. */
export function Touchable({
  label,
  showsDetails,
  role = 'button',
  className,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={showsDetails && Platform.OS === 'web' ? undefined : label}
      className={cx(
        'min-h-[44px] min-w-[44px] active:opacity-70',
        !!props.disabled && 'opacity-50',
        className
      )}
      onKeyDown={choiceKeys(role)}
      {...props}
    />
  )
}
