import type { RunSummary } from '@fanleaf/shared/run/summary'
import { View } from 'react-native'
import { Photo } from '@/components/photo/Photo'
import { usePhotoWords } from '@/components/photo/usePhotoWords'
import { Group } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { NO_VALUE } from '@/i18n/number-formats'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted, spoken } from '@/utils/join'
import { openPhoto } from '@/utils/photo-routes'

export function OuterPhotos({ photos }: Pick<RunSummary, 'photos'>) {
  const { t } = useTranslation()
  return (
    <Group title={t('run.photos')}>
      <View className="flex-row gap-[12px]">
        {photos.length === 0 && (
          <Text variant="strong" tone="muted">
            {NO_VALUE}
          </Text>
        )}
        {photos.map((shot) => (
          <Tile key={shot.photo.id} {...shot} />
        ))}
      </View>
    </Group>
  )
}

function Tile({ plant, photo }: RunSummary['photos'][number]) {
  const { day, date, label } = usePhotoWords(plant, photo)
  return (
    <Touchable
      label={spoken(plant.name, label)}
      className="max-w-[50%] flex-1"
      onPress={() => openPhoto({ plantId: plant.id, entryId: photo.id })}
    >
      <View className="mb-2 aspect-square w-full overflow-hidden rounded-[20px] bg-tint">
        <Photo name={photo.photoUri} />
      </View>
      <Text variant="label">{day}</Text>
      <Text variant="caption" tone="muted">
        {dotted(plant.name, date)}
      </Text>
    </Touchable>
  )
}
