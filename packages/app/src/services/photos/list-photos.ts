import { photosOf } from '@fanleaf/shared/photo/entry'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'

export const listPhotos = (plantId: string) =>
  DiaryRepository.use((diary) =>
    Effect.map(diary.listEntries(plantId), photosOf)
  )
