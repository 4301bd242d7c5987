import { momentAt } from '@fanleaf/shared/calendar/moment'
import { View } from 'react-native'
import { Photo } from '@/components/photo/Photo'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useMomentText } from '@/i18n/useMomentText'
import type { StoredFile } from '@/services/files/file-store'

interface Props {
  photo: StoredFile
  isChosen: boolean
  onPress: () => void
}

export function FoundPhoto({ photo, isChosen, onPress }: Props) {
  const label = useMomentText()(momentAt(new Date(photo.modifiedAt)))
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      label={label}
      className="gap-1 p-[6px]"
      onPress={onPress}
    >
      <View className="aspect-square overflow-hidden rounded-field bg-tint">
        <Photo name={photo.name} />
        <View className="absolute top-[10px] right-[10px] rounded-full bg-card">
          <Icon
            name={isChosen ? 'check-circle' : 'radio-button-unchecked'}
            size={28}
          />
        </View>
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {label}
      </Text>
    </Touchable>
  )
}
