import type { PhotoFolder } from '@fanleaf/shared/backup/format'
import { Image, type ImageProps } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { usePhotoUri } from '@/hooks/usePhotos'
import { useTranslation } from '@/i18n/useTranslation'

interface Props
  extends Pick<
    ImageProps,
    'allowDownscaling' | 'contentFit' | 'blurRadius' | 'onLoad'
  > {
  name: string
  folder?: PhotoFolder
  /** Stands in for a file that is missing or broken. */
  placeholder?: ReactNode
}

/** Fills its parent, which gives it its shape and its label. */
export function Photo({
  name,
  folder = 'thumbnails',
  placeholder = <MissingPhoto isWorded />,
  ...image
}: Props) {
  const { data: uri, isError } = usePhotoUri(folder, name)
  const [brokenUri, setBrokenUri] = useState<string>()

  if (uri === undefined && !isError) return null
  if (!uri || uri === brokenUri) return placeholder
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      accessible={false}
      draggable={false}
      recyclingKey={name}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onError={() => setBrokenUri(uri)}
      {...image}
    />
  )
}

export function MissingPhoto({ isWorded }: { isWorded?: boolean }) {
  const { t } = useTranslation()
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-tint p-1">
      <Icon name="hide-image" color="muted" size={24} />
      {isWorded && (
        <Text variant="bar" tone="muted" className="text-center">
          {t('photo.missing')}
        </Text>
      )}
    </View>
  )
}
