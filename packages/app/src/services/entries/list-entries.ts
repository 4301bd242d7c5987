import { DiaryRepository } from '@/services/diary/repository'

export const listEntries = (plantId: string) => DiaryRepository.use((diary) => diary.listEntries(plantId))
