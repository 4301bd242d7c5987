import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia'
import { memo } from 'react'
import type { Layer } from '@/components/chart/layers'
import { useColors } from '@/theme/ThemeContext'

export interface CanvasProps {
  layers: readonly Layer[]
}

export const SkiaLayers = memo(function SkiaLayers({ layers }: CanvasProps) {
  const colors = useColors()
  return (
    <Canvas colorSpace="srgb" style={{ flex: 1 }}>
      {layers.map(({ path, color, stroke, dash, opacity = 1 }, depth) => (
        <Path
          // biome-ignore lint/suspicious/noArrayIndexKey: a layer has no state, and is known by its depth
          key={depth}
          path={path}
          color={colors[color]}
          opacity={opacity}
          style={stroke ? 'stroke' : 'fill'}
          strokeWidth={stroke ?? 0}
          strokeJoin="round"
        >
          {dash && <DashPathEffect intervals={dash} />}
        </Path>
      ))}
    </Canvas>
  )
})
