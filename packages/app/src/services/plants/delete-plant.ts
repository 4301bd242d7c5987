import { DiaryRepository } from '@/services/diary/repository'

export const deletePlant = (plantId: string) =>
  DiaryRepository.use((diary) => diary.deletePlant(plantId))
