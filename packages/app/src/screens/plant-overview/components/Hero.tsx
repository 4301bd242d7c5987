import { View } from 'react-native'
import { LeafMark } from '@/components/LeafMark'
import { BackButton } from '@/components/layout/Headers'
import { PlantMenu } from '@/components/plant/PlantMenu'

export function Hero() {
  return (
    <View className="h-[200px] w-full max-w-column self-center overflow-hidden bg-canopy">
      <View className="absolute inset-0 items-center pt-[12px]">
        <LeafMark size={220} color="canopy-leaf" />
      </View>
      <View className="flex-row justify-between px-[16px] py-[12px]">
        <BackButton />
        <PlantMenu />
      </View>
    </View>
  )
}
