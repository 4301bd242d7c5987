import { View } from 'react-native'
import { LeafMark } from '@/components/LeafMark'
import { BackButton } from '@/components/layout/Headers'
import { Photo } from '@/components/photo/Photo'
import { PlantMenu } from '@/components/plant/PlantMenu'
import { Touchable } from '@/components/ui/Touchable'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useTranslation } from '@/i18n/useTranslation'
import { openPhoto } from '@/utils/photo-routes'

export function Hero() {
  const { t } = useTranslation()
  const { plant, digest } = useOpenPlant()
  const leaf = (
    <View className="absolute inset-0 items-center pt-[12px]">
      <LeafMark size={220} color="canopy-leaf" />
    </View>
  )

  return (
    <View className="h-[200px] w-full max-w-column self-center overflow-hidden bg-canopy md:mt-[16px] md:h-[260px] md:w-[608px] md:rounded-sheet">
      {digest.lastPhoto ? (
        <Touchable
          label={t('photo.latest')}
          className="focus-inside absolute inset-0 md:rounded-sheet"
          onPress={() => openPhoto({ plantId: plant.id })}
        >
          <Photo name={digest.lastPhoto} folder="photos" placeholder={leaf} />
        </Touchable>
      ) : (
        leaf
      )}
      <View
        pointerEvents="box-none"
        className="flex-row justify-between px-[16px] py-[12px]"
      >
        <BackButton />
        <PlantMenu />
      </View>
    </View>
  )
}
