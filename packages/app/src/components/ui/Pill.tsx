import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { cx } from '@/utils/join'

const LOOKS = {
  green: { box: 'bg-green-soft', tone: 'green', icon: 'check-circle' },
  amber: { box: 'bg-amber-soft', tone: 'amber', icon: 'warning' },
  red: { box: 'bg-red-soft', tone: 'red', icon: 'error' },
  neutral: { box: 'bg-tint', tone: 'secondary', icon: undefined },
  accent: { box: 'bg-green-soft', tone: 'green', icon: undefined },
  bare: { box: '', tone: 'muted', icon: undefined },
} as const

interface Props {
  text: string
  /** A traffic light comes with its own icon. */
  look?: keyof typeof LOOKS
  /** For a screen reader, where the text leaves the status unsaid. */
  spokenLabel?: string
  isLarge?: boolean
}

export function Pill({ text, look = 'neutral', spokenLabel, isLarge }: Props) {
  const { box, tone, icon } = LOOKS[look]
  return (
    <View
      accessible={spokenLabel !== undefined}
      role={spokenLabel ? 'img' : undefined}
      aria-label={spokenLabel}
      className={cx(
        'max-w-full flex-row items-center gap-1 rounded-2xl',
        isLarge ? 'px-2.5 py-1' : 'px-2 py-1',
        box
      )}
    >
      {icon && <Icon name={icon} size={isLarge ? 18 : 14} color={tone} />}
      <Text variant={isLarge ? 'strong' : 'tag'} tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  )
}
