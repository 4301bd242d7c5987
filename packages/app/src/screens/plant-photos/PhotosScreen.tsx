import { isRunning } from '@fanleaf/shared/plant/history'
import { Loaded } from '@/components/layout/Loaded'
import { ScreenScroll } from '@/components/layout/Screen'
import { NewEntryFab } from '@/components/plant/NewEntryFab'
import { PlantTabScreen } from '@/components/plant/PlantTabScreen'
import { Notice } from '@/components/ui/Notice'
import { useOpenPlant } from '@/contexts/PlantContext'
import { usePhotos } from '@/hooks/usePhotos'
import { useTranslation } from '@/i18n/useTranslation'
import { PhotoGrid } from '@/screens/plant-photos/components/PhotoGrid'

export function PhotosScreen() {
  const { t } = useTranslation()
  const { plant } = useOpenPlant()
  const why = isRunning(plant) ? 'running' : 'closed'

  return (
    <PlantTabScreen tab="photos">
      <Loaded query={usePhotos(plant.id)} rowHeight={116}>
        {(photos) =>
          photos.length > 0 ? (
            <PhotoGrid key={plant.id} plant={plant} photos={photos} />
          ) : (
            <ScreenScroll>
              <Notice
                icon="photo-camera"
                title={t(`photo.empty.${why}.title`)}
                message={t(`photo.empty.${why}.message`)}
              />
            </ScreenScroll>
          )
        }
      </Loaded>
      <NewEntryFab type="photo" />
    </PlantTabScreen>
  )
}
