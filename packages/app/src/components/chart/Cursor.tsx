import type { Geometry } from '@fanleaf/shared/chart/geometry'
import type { ChartPoint } from '@fanleaf/shared/chart/series'
import { View } from 'react-native'

const RING = 18

interface Props {
  geometry: Geometry
  point: ChartPoint
}

/** Rings the chosen point. It is made of views, so moving it redraws no canvas. */
export function Cursor({ geometry: { plot, pixelOf }, point }: Props) {
  const { x, y } = pixelOf(point)
  return (
    <>
      <View
        className="absolute w-[1px] bg-outline"
        style={{ left: x - 0.5, top: plot.top, height: plot.bottom - plot.top }}
      />
      <View
        className="absolute rounded-full border-2 border-ink"
        style={{
          left: x - RING / 2,
          top: y - RING / 2,
          width: RING,
          height: RING,
        }}
      />
    </>
  )
}
