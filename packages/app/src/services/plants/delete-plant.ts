import { DiaryRepository } from '@/services/diary/repository'
import { deletingForGood } from '@/services/recovery/deletions'

export const deletePlant = (plantId: string) =>
  deletingForGood(
    'plants',
    plantId,
    DiaryRepository.use((diary) => diary.deletePlant(plantId))
  )
