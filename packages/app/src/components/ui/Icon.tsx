import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { Text } from 'react-native'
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
    <Text
      aria-hidden
      allowFontScaling={false}
      className="web:select-none"
      style={{
        fontFamily: MaterialIcons.getFontFamily(),
        fontSize: size,
        color: useColors()[color],
      }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  )
}
