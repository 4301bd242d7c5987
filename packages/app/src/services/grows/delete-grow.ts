import { DiaryRepository } from '@/services/diary/repository'

export const deleteGrow = (growId: string) =>
  DiaryRepository.use((diary) => diary.deleteGrow(growId))
