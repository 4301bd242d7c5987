import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { FileStore } from '@/services/files/file-store'

export const deleteAllData = Effect.gen(function* () {
  yield* (yield* DiaryRepository).erase
  yield* (yield* FileStore).erase
})
