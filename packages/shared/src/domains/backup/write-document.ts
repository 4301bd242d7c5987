import type { Moment } from '../calendar/moment'
import { pacer } from '../common/pace'
import { type Diary, FORMAT_VERSION } from '../diary/schema'
import { BATCH, FORMAT_NAME, LIST_NAMES } from './format'

/** The diary as one JSON document, in pieces of UTF-8. */
export async function* writeDocument(diary: Diary, exportedAt: Moment) {
  const utf8 = new TextEncoder()
  const pause = pacer()
  const head = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    settings: diary.settings,
  })
  yield utf8.encode(head.slice(0, -1))
  for (const name of LIST_NAMES) {
    const list = diary[name]
    yield utf8.encode(`,\n"${name}":[`)
    for (let from = 0; from < list.length; from += BATCH) {
      const batch = JSON.stringify(list.slice(from, from + BATCH))
      yield utf8.encode((from > 0 ? ',\n' : '') + batch.slice(1, -1))
      await pause()
    }
    yield utf8.encode(']')
  }
  yield utf8.encode('}\n')
}
