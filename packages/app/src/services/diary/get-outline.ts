import { DiaryRepository } from '@/services/diary/repository'

export const getOutline = DiaryRepository.use((diary) => diary.getOutline)
