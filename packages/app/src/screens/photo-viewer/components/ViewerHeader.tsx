import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import { isRunning } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { View } from 'react-native'
import { BackButton } from '@/components/layout/Headers'
import { COLUMN } from '@/components/layout/Screen'
import { usePhotoWords } from '@/components/photo/usePhotoWords'
import { LIVE_REGION } from '@/components/ui/access/live-region'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import { openEntry } from '@/utils/entry-routes'
import { cx, dotted } from '@/utils/join'

export function ViewerHeader({
  plant,
  photo,
}: {
  plant: Plant
  photo: PhotoEntry
}) {
  const { t } = useTranslation()
  const { day, date, time, phase } = usePhotoWords(plant, photo)
  return (
    <View className={cx(COLUMN, 'flex-row items-center gap-[12px] py-[12px]')}>
      <BackButton closes />
      <View {...LIVE_REGION} className="flex-1">
        <Text role="heading" variant="title" tone="on-night">
          {day}
        </Text>
        <Text variant="caption" tone="on-night">
          {dotted(phase, date, time)}
        </Text>
      </View>
      {isRunning(plant) && (
        <IconButton
          icon="edit"
          label={t('entry.edit')}
          onPress={() => openEntry(photo)}
        />
      )}
    </View>
  )
}
