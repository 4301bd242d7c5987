import type { DiaryFilter } from '@fanleaf/shared/entry/types'
import { DiaryRepository } from '@/services/diary/repository'

export const listEntries = (plantId: string, filter: DiaryFilter) =>
  DiaryRepository.use((diary) => diary.listEntries(plantId, filter))
