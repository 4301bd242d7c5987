import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { PhotoBackdrop } from '@/components/photo/PhotoPreview'
import { type PhotoChoice, PhotoStrip } from '@/components/photo/PhotoStrip'
import { usePhotoWords } from '@/components/photo/usePhotoWords'
import { ZoomablePhoto } from '@/components/photo/ZoomablePhoto'
import { ZoomButtons } from '@/components/photo/ZoomButtons'
import { WHOLE, type Zoom } from '@/components/photo/zoom'
import { Chip } from '@/components/ui/Chip'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted, spoken } from '@/utils/join'

interface Half extends PhotoChoice {
  /** Takes the place of the shown photo's grow day. */
  day?: string
}

interface Props {
  left: Half
  right: Half
}

/** Two photos that zoom together or alone. Two different plants are named. */
export function SideBySide({ left, right }: Props) {
  const { t } = useTranslation()
  const [isLinked, setLinked] = useState(true)
  const leftZoom = useSharedValue(WHOLE)
  const rightZoom = useSharedValue(WHOLE)
  const isNamed = left.plant.id !== right.plant.id

  return (
    <View className="gap-4">
      <View className="flex-row gap-[8px]">
        <Side side="left" {...left} isNamed={isNamed} zoom={leftZoom} />
        <Side
          side="right"
          {...right}
          isNamed={isNamed}
          zoom={isLinked ? leftZoom : rightZoom}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-[8px]">
        <Chip
          role="checkbox"
          icon={isLinked ? 'link' : 'link-off'}
          label={t('photo.compare.linked')}
          isOn={isLinked}
          onPress={() => {
            rightZoom.set(leftZoom.get())
            setLinked(!isLinked)
          }}
        />
        <ZoomButtons zooms={isLinked ? [leftZoom] : [leftZoom, rightZoom]} />
      </View>
    </View>
  )
}

interface SideProps extends Half {
  side: 'left' | 'right'
  isNamed: boolean
  zoom: SharedValue<Zoom>
}

function Side({ side, isNamed, zoom, day, ...choice }: SideProps) {
  const { t } = useTranslation()
  const { plant, shown } = choice
  const words = usePhotoWords(plant, shown)
  const window = useWindowDimensions()
  const height = Math.min(1.15 * window.width, 0.55 * window.height)
  const whose = isNamed && plant.name

  return (
    <View className="flex-1 gap-2">
      <View
        className="w-full overflow-hidden rounded-[20px] bg-night"
        style={{ height }}
      >
        <PhotoBackdrop name={shown.photoUri} />
        <ZoomablePhoto
          name={shown.photoUri}
          label={spoken(whose, words.label)}
          zoom={zoom}
        />
      </View>
      <View className="grow px-1">
        <Text variant="strong">{dotted(whose, day ?? words.day)}</Text>
        <Text variant="caption" tone="muted">
          {dotted(words.date, words.phase)}
        </Text>
      </View>
      <PhotoStrip label={t(`photo.compare.${side}`)} {...choice} />
    </View>
  )
}
