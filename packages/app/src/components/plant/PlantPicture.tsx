import { View } from 'react-native'
import { LeafMark } from '@/components/LeafMark'

/** The square picture on a plant's card. */
export function PlantPicture() {
  return (
    <View className="size-[60px] items-center justify-center overflow-hidden rounded-[20px] bg-tint">
      <LeafMark size={42} />
    </View>
  )
}
