import type { Geometry } from '@fanleaf/shared/chart/geometry'
import { memo } from 'react'
import { type TextStyle, View } from 'react-native'
import { ChartCanvas } from '@/components/chart/ChartCanvas'
import { layersOf } from '@/components/chart/layers'
import { Text } from '@/components/ui/Text'

/** A label's width is an estimate, so a centred one gets this much spare at each side. */
const SLACK = 8

function Label({ text, ...style }: { text: string } & TextStyle) {
  return (
    <Text variant="caption" tone="muted" className="absolute" style={style}>
      {text}
    </Text>
  )
}

/** The canvas, with its labels as text above it. */
export const Drawing = memo(function Drawing({
  geometry,
}: {
  geometry: Geometry
}) {
  const { valueTicks, timeTicks, markers, lineHeight } = geometry
  return (
    <View aria-hidden className="absolute inset-0">
      <ChartCanvas layers={layersOf(geometry)} />
      {valueTicks.map(({ text, y }) => (
        <Label key={text} text={text} left={0} top={y - lineHeight / 2} />
      ))}
      {timeTicks.map(({ text, x, left, width }) => (
        <Label
          key={x}
          text={text}
          left={left - SLACK}
          width={width + 2 * SLACK}
          bottom={0}
          textAlign="center"
        />
      ))}
      {markers.map(({ text, x, left, width, top }) => (
        <Label
          key={text + x}
          text={text}
          top={top}
          {...(left > 0 && left < x
            ? { right: geometry.width - left - width }
            : { left })}
        />
      ))}
    </View>
  )
})
