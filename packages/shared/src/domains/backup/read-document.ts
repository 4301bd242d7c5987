import * as Option from 'effect/Option'
import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { pacer } from '../common/pace'
import { integrityErrorOf } from '../diary/integrity'
import { Diary, FORMAT_VERSION } from '../diary/schema'
import { refusal } from './errors'
import { BATCH, FORMAT_NAME, LIST_NAMES } from './format'

/** Why bytes that didn't parse are no backup. */
function causeOf(bytes: Uint8Array) {
  const text = new TextDecoder().decode(bytes)
  if (!text.includes(`"${FORMAT_NAME}"`)) return 'foreign'
  if (!/\][\s,]*\}$/.test(text.trimEnd().slice(-80))) return 'truncated'
  return text.includes('\ufffd') ? 'notUtf8' : 'damaged'
}

function parse(bytes: Uint8Array): Record<string, unknown> | null {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    throw refusal(causeOf(bytes))
  }
}

function decode<A>(schema: Schema.Decoder<A>, value: unknown, where: string) {
  return Option.getOrThrowWith(Schema.decodeUnknownOption(schema)(value), () =>
    refusal('damaged', where)
  )
}

/** Decodes a JSON backup, or rejects with a BackupError. */
export async function readDocument(bytes: Uint8Array) {
  const document = parse(bytes)
  if (document?.format !== FORMAT_NAME) throw refusal('foreign')
  const version = decode(Schema.Int, document.version, 'version')
  if (version > FORMAT_VERSION) throw refusal('newerFormat')
  if (version < 1) throw refusal('damaged', 'version')

  const exportedAt = decode(Moment, document.exportedAt, 'exportedAt')
  const parts: Record<string, unknown> = {
    settings: decode(Diary.fields.settings, document.settings, 'settings'),
  }
  const pause = pacer()
  for (const name of LIST_NAMES) {
    const list = document[name]
    if (!Array.isArray(list)) throw refusal('damaged', name)
    const records: unknown[] = []
    for (let from = 0; from < list.length; from += BATCH) {
      const batch = list.slice(from, from + BATCH)
      records.push(
        ...decode<readonly unknown[]>(Diary.fields[name], batch, name)
      )
      await pause()
    }
    parts[name] = records
  }

  const diary = parts as Diary
  const flaw = integrityErrorOf(diary)
  if (flaw) throw refusal('damaged', flaw.list)
  return { exportedAt, diary }
}
