import { backupFileName } from '@fanleaf/shared/backup/format'
import { writeDocument } from '@fanleaf/shared/backup/write-document'
import { momentAt } from '@fanleaf/shared/calendar/moment'
import type { Diary } from '@fanleaf/shared/diary/schema'
import * as Effect from 'effect/Effect'
import { FileExchange } from '@/services/files/file-exchange'
import { readMended } from '@/services/recovery/read-mended'

/** Sends any diary as a JSON backup, such as what a damaged store gave up. */
export const sendAsJson = Effect.fnUntraced(function* (diary: Diary) {
  const exchange = yield* FileExchange
  const now = momentAt(new Date())
  yield* exchange.send({
    name: backupFileName(now, 'json'),
    mimeType: 'application/json',
    pieces: writeDocument(diary, now),
  })
})

/** Sends the whole diary, without its photo files. */
export const exportJson = Effect.gen(function* () {
  const { diary, repairs } = yield* readMended
  yield* sendAsJson(diary)
  return { isDamaged: repairs !== undefined }
})
