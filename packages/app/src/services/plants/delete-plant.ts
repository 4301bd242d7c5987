import { DiaryRepository } from '@/services/diary/repository'
import { releasePhotosOfPlants } from '@/services/photos/release-photos'
import { deletingForGood } from '@/services/recovery/deletions'

export const deletePlant = (plantId: string) =>
  releasePhotosOfPlants(
    ({ id }) => id === plantId,
    deletingForGood(
      'plants',
      plantId,
      DiaryRepository.use((diary) => diary.deletePlant(plantId))
    )
  )
