import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'
import { cx } from '@/utils/join'

interface Props extends Omit<TouchableProps, 'children'> {
  role?: 'button' | 'radio' | 'checkbox'
  isOn?: boolean
  icon?: IconName
}

export function Chip({ role = 'button', isOn = false, icon, ...props }: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      className={cx(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-field border px-3.5 py-2',
        isOn ? 'border-fill bg-fill' : 'border-line bg-card'
      )}
      {...props}
    >
      {icon && (
        <Icon name={icon} size={18} color={isOn ? 'on-fill' : 'accent'} />
      )}
      <Text variant="label" tone={isOn ? 'on-fill' : 'ink'} className="shrink">
        {props.label}
      </Text>
    </Touchable>
  )
}
