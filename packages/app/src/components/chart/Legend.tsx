import type { Curve } from '@fanleaf/shared/chart/curve'
import type { Series } from '@fanleaf/shared/chart/series'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { curveLayers, penOf } from '@/components/chart/layers'
import { Text } from '@/components/ui/Text'
import { useColors } from '@/theme/ThemeContext'

const WIDTH = 32
const HEIGHT = 12

function sampleOf(look: Series['look']): Curve {
  const dotAt = (x: number) => ({ index: 0, x, y: HEIGHT / 2 })
  const whole = { left: 0, right: WIDTH, top: 0, bottom: HEIGHT }
  return {
    look,
    isDense: false,
    dots: [],
    lines: [[0, WIDTH].map(dotAt)],
    marks: look === 'envelope' ? [] : [dotAt(WIDTH / 2)],
    envelopes: look === 'envelope' ? [[whole]] : [],
  }
}

/** Its samples are SVG, since each Skia canvas costs a browser a WebGL context. */
export function Legend({ series }: { series: readonly Series[] }) {
  const colors = useColors()
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-2">
      {[...series.entries()].map(([place, { label, look }]) => (
        <View key={place} className="max-w-full flex-row items-center gap-2">
          <View aria-hidden>
            <Svg width={WIDTH} height={HEIGHT}>
              {curveLayers(sampleOf(look), penOf(series, place)).map(
                ({ path, color, stroke, dash, opacity }) => (
                  <Path
                    key={path + color}
                    d={path}
                    fill={stroke ? 'none' : colors[color]}
                    stroke={stroke ? colors[color] : 'none'}
                    strokeWidth={stroke}
                    strokeDasharray={dash}
                    opacity={opacity}
                  />
                )
              )}
            </Svg>
          </View>
          <Text variant="caption" tone="secondary" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}
