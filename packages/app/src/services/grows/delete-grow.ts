import { DiaryRepository } from '@/services/diary/repository'
import { releasePhotosOfPlants } from '@/services/photos/release-photos'
import { deletingForGood } from '@/services/recovery/deletions'

export const deleteGrow = (growId: string) =>
  releasePhotosOfPlants(
    (plant) => plant.growId === growId,
    deletingForGood(
      'grows',
      growId,
      DiaryRepository.use((diary) => diary.deleteGrow(growId))
    )
  )
