import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useColors } from '@/theme/ThemeContext'
import type { ColorName } from '@/theme/tokens'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'accent' }: Props) {
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  )
}
