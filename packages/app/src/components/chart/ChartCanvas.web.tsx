import { useIsFocused } from 'expo-router'
import { lazy, Suspense, useCallback, useState } from 'react'
import { View } from 'react-native'
import type { CanvasProps } from '@/components/chart/SkiaLayers'
import { GRACE_MS } from '@/components/layout/Loaded'
import { useSettled } from '@/hooks/useSettled'

// Skia's own modules need CanvasKit from the moment that they are imported.
const SkiaLayers = lazy(async () => {
  const web = await import('@shopify/react-native-skia/lib/module/web')
  await web.LoadSkiaWeb({ locateFile: (file: string) => `/${file}` })
  const drawing = await import('@/components/chart/SkiaLayers')
  return { default: drawing.SkiaLayers }
})

function Waiting() {
  const isSlow = useSettled(true, GRACE_MS)
  return isSlow && <View className="flex-1 rounded-2xl bg-tint" />
}

/**
 * A page gets about 16 WebGL contexts. So a chart takes one only once it
 * scrolls into view, and gives it back while another screen is in front.
 */
export function ChartCanvas(props: CanvasProps) {
  const isFocused = useIsFocused()
  const [wasSeen, setWasSeen] = useState(false)
  const watch = useCallback((element: HTMLDivElement) => {
    const observer = new IntersectionObserver((changes) => {
      if (changes.some((change) => change.isIntersecting)) setWasSeen(true)
    })
    observer.observe(element)
    return () => observer.disconnect()
  }, [])

  return (
    <div ref={watch} style={{ display: 'flex', height: '100%' }}>
      {isFocused && wasSeen && (
        <Suspense fallback={<Waiting />}>
          <SkiaLayers {...props} />
        </Suspense>
      )}
    </div>
  )
}
