import { DiaryRepository } from '@/services/diary/repository'
import { deletingForGood } from '@/services/recovery/deletions'

export const deleteGrow = (growId: string) =>
  deletingForGood(
    'grows',
    growId,
    DiaryRepository.use((diary) => diary.deleteGrow(growId))
  )
