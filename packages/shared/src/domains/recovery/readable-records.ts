import { getOrUndefined, liftThrowable } from 'effect/Option'
import type { RecordOf } from '../diary/integrity'
import type { ListName } from '../diary/schema'
import { decodePart } from '../diary/stored-form'

/** A cut may fall between the objects within a record, such as its doses. */
const MAX_CUTS = 64

/** Undefined where the text is missing or no JSON. */
export const jsonOf = (text = ''): unknown =>
  getOrUndefined(liftThrowable(JSON.parse)(text))

function listIn(text: string) {
  let json = jsonOf(text)
  let cut = text.length
  for (let tries = 0; !json && cut > 0 && tries < MAX_CUTS; tries++) {
    cut = text.lastIndexOf('}', cut - 1)
    json = jsonOf(`${text.slice(0, cut)}}]`)
  }
  return Array.isArray(json) ? json : []
}

/** The sound records of a stored list, also of one that is cut off. */
export function readableRecords<K extends ListName>(name: K, text = '') {
  const decode = liftThrowable((list: unknown[]): readonly RecordOf<K>[] =>
    decodePart(name, list)
  )
  const json = jsonOf(text)
  const whole = Array.isArray(json) && getOrUndefined(decode(json))
  return {
    isWhole: !!whole,
    records:
      whole ||
      listIn(text).flatMap((one) => getOrUndefined(decode([one])) ?? []),
  }
}
