import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'
import { cx } from '@/utils/join'

const VARIANTS = {
  filled: { box: 'bg-fill', tone: 'on-fill' },
  outlined: { box: 'border border-accent', tone: 'accent' },
  tinted: { box: 'bg-tint', tone: 'accent' },
  plain: { box: '', tone: 'accent' },
  danger: { box: 'bg-red-soft', tone: 'red' },
} as const

interface Props extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isCompact?: boolean
  /** For a screen reader, where the label alone lacks context. */
  spokenLabel?: string
}

export function Button({
  variant = 'filled',
  icon,
  isCompact,
  label,
  spokenLabel,
  className,
  ...props
}: Props) {
  const { box, tone } = VARIANTS[variant]
  return (
    <Touchable
      label={spokenLabel ?? label}
      className={cx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-card px-4',
        isCompact ? 'py-2' : 'py-[16px]',
        box,
        className
      )}
      {...props}
    >
      {icon && <Icon name={icon} color={tone} />}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}
