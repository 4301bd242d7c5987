import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import type { Plant } from '@fanleaf/shared/plant/schema'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { MissingPhoto, Photo } from '@/components/photo/Photo'
import { usePhotoWords } from '@/components/photo/usePhotoWords'
import { List } from '@/components/ui/List'
import { Touchable } from '@/components/ui/Touchable'
import { useReducedMotion } from '@/theme/MotionContext'
import { cx } from '@/utils/join'

export interface PhotoChoice {
  plant: Plant
  /** Oldest first. */
  photos: readonly PhotoEntry[]
  /** One of `photos`. */
  shown: PhotoEntry
  onShow: (photo: PhotoEntry) => void
}

/** A plant's photos in a row, with the chosen one kept in the middle. */
export function PhotoStrip({
  label,
  photos,
  ...choice
}: PhotoChoice & { label: string }) {
  const list = useRef<FlashListRef<PhotoEntry>>(null)
  const [isLoaded, setLoaded] = useState(false)
  const isReduced = useReducedMotion()
  const index = photos.findIndex(({ id }) => id === choice.shown.id)
  const isPlaced = useRef(false)

  useEffect(() => {
    if (!isLoaded) return
    const animated = isPlaced.current && !isReduced
    isPlaced.current = true
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated })
  }, [isLoaded, index, isReduced])

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="h-[60px] overflow-hidden rounded-[18px] bg-tint p-[4px]"
    >
      <List
        ref={list}
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        showsHorizontalScrollIndicator={false}
        onLoad={() => setLoaded(true)}
        renderItem={({ item }) => <Frame photo={item} {...choice} />}
      />
    </View>
  )
}

function Frame({
  photo,
  plant,
  shown,
  onShow,
}: Omit<PhotoChoice, 'photos'> & { photo: PhotoEntry }) {
  const isShown = photo.id === shown.id
  return (
    <Touchable
      role="radio"
      label={usePhotoWords(plant, photo).label}
      aria-checked={isShown}
      className={cx(
        'focus-inside h-[52px] w-[48px] rounded-[14px] border-2 p-[2px]',
        isShown ? 'border-accent' : 'border-transparent'
      )}
      onPress={() => onShow(photo)}
    >
      <View className="flex-1 overflow-hidden rounded-[10px] bg-tint">
        <Photo name={photo.photoUri} placeholder={<MissingPhoto />} />
      </View>
    </Touchable>
  )
}
