import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { Loaded } from '@/components/layout/Loaded'
import { WHOLE } from '@/components/photo/zoom'
import { usePhotos } from '@/hooks/usePhotos'
import { Pager } from '@/screens/photo-viewer/components/Pager'
import { ViewerFooter } from '@/screens/photo-viewer/components/ViewerFooter'
import { ViewerHeader } from '@/screens/photo-viewer/components/ViewerHeader'
import { useArrowKeys } from '@/screens/photo-viewer/useArrowKeys'
import { goBack } from '@/utils/go-back'
import type { PhotoParams } from '@/utils/photo-routes'

export function ViewerScreen() {
  return (
    <PlantFromRoute>{({ plant }) => <Album plant={plant} />}</PlantFromRoute>
  )
}

function Album({ plant }: { plant: Plant }) {
  return (
    <Loaded query={usePhotos(plant.id)} rowHeight={240}>
      {(photos) => <Viewer plant={plant} photos={photos} />}
    </Loaded>
  )
}

function Viewer({
  plant,
  photos,
}: {
  plant: Plant
  photos: readonly PhotoEntry[]
}) {
  const { entryId } = useLocalSearchParams<PhotoParams>()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const zoom = useSharedValue(WHOLE)

  // It follows a photo whose date was edited, and a deleted one's neighbour.
  const [place, setPlace] = useState({ id: entryId, index: photos.length })
  const found = photos.findIndex(({ id }) => id === place.id)
  const index = found < 0 ? Math.min(place.index, photos.length - 1) : found
  const photo = photos[index]
  if (photo && (place.id !== photo.id || place.index !== index))
    setPlace({ id: photo.id, index })

  const step = (by: number) => {
    const next = photos[index + by]
    if (!next) return
    zoom.set(WHOLE)
    setPlace({ id: next.id, index: index + by })
  }
  useArrowKeys(step, isFocused)

  useEffect(() => {
    if (isFocused && !photo) goBack()
  }, [isFocused, photo])

  if (!photo) return null
  return (
    <View
      className="flex-1 bg-night"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingLeft: insets.left,
      }}
    >
      {isFocused && <StatusBar style="light" />}
      <ViewerHeader plant={plant} photo={photo} />
      <Pager
        plant={plant}
        photos={photos}
        index={index}
        zoom={zoom}
        onStep={step}
      />
      <ViewerFooter
        note={photo.note}
        index={index}
        count={photos.length}
        zoom={zoom}
        onStep={step}
      />
    </View>
  )
}
