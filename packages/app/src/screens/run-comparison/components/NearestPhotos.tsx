import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import { photoNearest } from '@fanleaf/shared/run/comparison'
import { useState } from 'react'
import { View } from 'react-native'
import { SideBySide } from '@/components/photo/SideBySide'
import { LIVE_REGION } from '@/components/ui/access/live-region'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import type { AlignedPair } from '@/screens/run-comparison/components/Aligned'

/** Starts on the last day that both plants reached. */
export function NearestPhotos({ sides, alignment }: AlignedPair) {
  const { t } = useTranslation()
  // A photo picked from its strip wins over others of the same day.
  const [{ day, picked }, show] = useState<{ day: number; picked?: string }>({
    day: Math.min(...sides.map(({ lastDay }) => lastDay)),
  })
  const dayText = (day: number) => t(`run.compare.day.${alignment}`, { day })
  const [left, right] = sides.map((side) => {
    const { plant, photos } = side
    const shown =
      photos.find(({ id }) => id === picked) ?? photoNearest(side, day)
    const onShow = (photo: PhotoEntry) =>
      show({ day: side.dayOfPhoto(photo), picked: photo.id })
    return (
      shown && {
        plant,
        photos,
        shown,
        onShow,
        day: dayText(side.dayOfPhoto(shown)),
      }
    )
  })

  if (!left || !right) {
    return (
      <Notice
        icon="photo-library"
        title={t('run.compare.noPhotos.title', {
          name: sides[left ? 1 : 0]?.plant.name ?? '',
        })}
        message={t('run.compare.noPhotos.message')}
      />
    )
  }

  const days = sides
    .flatMap((side) => side.photos.map(side.dayOfPhoto))
    .sort((a, b) => a - b)
  const stepTo = (next: number | undefined) => ({
    disabled: next === undefined,
    onPress: () => show({ day: next ?? day }),
  })

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="chevron-left"
          label={t('run.compare.earlier')}
          {...stepTo(days.findLast((other) => other < day))}
        />
        <View {...LIVE_REGION} className="flex-1">
          <Text variant="title" className="text-center">
            {dayText(day)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('run.compare.later')}
          {...stepTo(days.find((other) => other > day))}
        />
      </View>
      <SideBySide left={left} right={right} />
    </>
  )
}
