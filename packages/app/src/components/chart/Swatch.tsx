import type { Curve } from '@fanleaf/shared/chart/curve'
import type { Series } from '@fanleaf/shared/chart/series'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { curveLayers, penOf } from '@/components/chart/layers'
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

interface Props {
  series: readonly Series[]
  of: Series
}

/** A piece of one curve. It is SVG, since each Skia canvas costs a browser a WebGL context. */
export function Swatch({ series, of }: Props) {
  const colors = useColors()
  const pen = penOf(series, series.indexOf(of))
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {curveLayers(sampleOf(of.look), pen).map(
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
  )
}
