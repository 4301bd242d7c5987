import type { RecordOf } from '../diary/integrity'
import { KEY_OF, type ListName } from '../diary/schema'

/** Every record once, as the last list that has it gives it. */
export function united<K extends ListName>(
  name: K,
  lists: readonly (readonly RecordOf<K>[])[]
) {
  const byKey = new Map<string, RecordOf<K>>()
  for (const list of lists)
    for (const record of list) byKey.set(KEY_OF[name](record), record)
  return [...byKey.values()]
}
