import { View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { type Zoom, zoomed } from '@/components/photo/zoom'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n/useTranslation'

const STEP = 2
const CENTRE = { x: 0, y: 0 }

/** Zooms without a gesture. */
export function ZoomButtons({
  zooms,
}: {
  zooms: readonly SharedValue<Zoom>[]
}) {
  const { t } = useTranslation()
  const zoomBy = (factor: number) => () => {
    for (const zoom of zooms) zoom.set(zoomed(zoom.get(), factor, CENTRE))
  }
  return (
    <View className="flex-row gap-[8px]">
      <IconButton
        icon="zoom-out"
        label={t('photo.zoomOut')}
        onPress={zoomBy(1 / STEP)}
      />
      <IconButton
        icon="zoom-in"
        label={t('photo.zoomIn')}
        onPress={zoomBy(STEP)}
      />
    </View>
  )
}
