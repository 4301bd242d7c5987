import Svg, { Path } from 'react-native-svg'
import { useColors } from '@/theme/ThemeContext'
import type { ColorName } from '@/theme/tokens'

const LEAFLET = 'M0 0C-9-20-11-46 0-76C11-46 9-20 0 0Z'

/** Each leaflet's angle from upright, and its size. */
const FAN = [
  [0, 1],
  [-34, 0.86],
  [34, 0.86],
  [-68, 0.64],
  [68, 0.64],
  [-104, 0.38],
  [104, 0.38],
]

export function LeafMark({
  size,
  color = 'fill',
}: {
  size: number
  color?: ColorName
}) {
  const fill = useColors()[color]
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -78 100 100">
      {FAN.map(([angle, scale]) => (
        <Path
          key={angle}
          d={LEAFLET}
          fill={fill}
          transform={`rotate(${angle}) scale(${scale})`}
        />
      ))}
      <Path d="M0-4V19" stroke={fill} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  )
}
