import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { keepPhotosBesides } from '@/services/recovery/found-photos'
import { readMended } from '@/services/recovery/read-mended'

/** Stores every damaged plant and import anew, and touches no other. */
export const mendDiary = Effect.gen(function* () {
  const { diary, repairs } = yield* readMended
  if (!repairs) return diary
  const { entries, sensorHours } = repairs
  yield* keepPhotosBesides(diary.entries)
  yield* (yield* DiaryRepository).commit({
    clear: {
      entries: [...entries.keys()],
      sensorHours: [...sensorHours.keys()],
    },
    put: {
      entries: [...entries.values()].flat(),
      sensorHours: [...sensorHours.values()].flat(),
    },
  })
  return diary
})
