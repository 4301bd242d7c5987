import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { View } from 'react-native'
import { Photo } from '@/components/photo/Photo'
import { usePhotoWords } from '@/components/photo/usePhotoWords'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'

interface Props {
  plant: Plant
  photo: PhotoEntry
  /** Undefined unless photos are being selected. */
  isSelected: boolean | undefined
  onPress: () => void
  onLongPress: () => void
}

export function PhotoTile({ plant, photo, isSelected, ...presses }: Props) {
  const { day, label } = usePhotoWords(plant, photo)
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={isSelected}
      className="gap-1 px-[3px] pb-[10px]"
      {...presses}
    >
      <View className="aspect-square w-full overflow-hidden rounded-[20px] bg-tint">
        <Photo name={photo.photoUri} />
        {isSelected && (
          <View className="absolute inset-0 rounded-[20px] border-4 border-fill" />
        )}
        {isSelected !== undefined && (
          <View className="absolute top-[8px] right-[8px] rounded-full bg-card">
            <Icon
              name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
              size={26}
            />
          </View>
        )}
      </View>
      <Text variant="tag" className="px-1">
        {day}
      </Text>
    </Touchable>
  )
}
