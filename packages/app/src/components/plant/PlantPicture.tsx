import { View } from 'react-native'
import { LeafMark } from '@/components/LeafMark'
import { Photo } from '@/components/photo/Photo'

/** The square picture on a plant's card: its latest photo, or a leaf. */
export function PlantPicture({ photo }: { photo: string | undefined }) {
  const leaf = <LeafMark size={42} />
  return (
    <View className="size-[60px] items-center justify-center overflow-hidden rounded-[20px] bg-tint">
      {photo ? <Photo name={photo} placeholder={leaf} /> : leaf}
    </View>
  )
}
