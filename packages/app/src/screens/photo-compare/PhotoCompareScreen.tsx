import { daysBetween } from '@fanleaf/shared/calendar/day'
import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { router, useLocalSearchParams } from 'expo-router'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { Header } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { NotFound } from '@/components/layout/NotFound'
import { Screen } from '@/components/layout/Screen'
import { SideBySide } from '@/components/photo/SideBySide'
import { LIVE_REGION } from '@/components/ui/access/live-region'
import { Pill } from '@/components/ui/Pill'
import { usePhotos } from '@/hooks/usePhotos'
import { useTranslation } from '@/i18n/useTranslation'
import type { CompareParams } from '@/utils/photo-routes'

export function PhotoCompareScreen() {
  return (
    <PlantFromRoute>{({ plant }) => <Compare plant={plant} />}</PlantFromRoute>
  )
}

function Compare({ plant }: { plant: Plant }) {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header title={t('photo.compare.title')} subtitle={plant.name} />
      <Loaded query={usePhotos(plant.id)} rowHeight={160}>
        {(photos) => <Pair plant={plant} photos={photos} />}
      </Loaded>
    </Screen>
  )
}

function Pair(props: { plant: Plant; photos: readonly PhotoEntry[] }) {
  const { t } = useTranslation()
  const params = useLocalSearchParams<CompareParams>()
  const paddingBottom = useSafeAreaInsets().bottom + 16
  const { photos } = props
  const left = photos.find(({ id }) => id === params.left) ?? photos[0]
  const right = photos.find(({ id }) => id === params.right) ?? photos.at(-1)
  if (!left || !right) return <NotFound />

  const count = Math.abs(daysBetween(dayOf(left.at), dayOf(right.at)))
  const choice = (side: 'left' | 'right', shown: PhotoEntry) => ({
    ...props,
    shown,
    onShow: ({ id }: PhotoEntry) => router.setParams({ [side]: id }),
  })

  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <View className="w-full max-w-screen-lg gap-3 self-center px-[12px]">
        <View {...LIVE_REGION} className="items-center">
          <Pill
            isLarge
            look="accent"
            text={
              count === 0
                ? t('photo.compare.sameDay')
                : t('photo.compare.apart', { count })
            }
          />
        </View>
        <SideBySide
          left={choice('left', left)}
          right={choice('right', right)}
        />
      </View>
    </ScrollView>
  )
}
