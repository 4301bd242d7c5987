import type { RecordOf } from '@fanleaf/shared/diary/integrity'
import { KEY_OF, type ListName } from '@fanleaf/shared/diary/schema'
import { united } from '@fanleaf/shared/recovery/united'
import * as Effect from 'effect/Effect'
import { type Head, readPart } from '@/services/recovery/snapshot-files'
import { salvageLists } from '@/services/store/salvage'

/** One list's records from its latest copy. The other copy fills in for damage. */
export const readSnapshotList = Effect.fnUntraced(function* <
  K extends ListName,
>(
  heads: readonly Head[],
  name: K,
  partName: string,
  pace?: Effect.Effect<void>
) {
  // A list that only the older snapshot has was emptied since.
  const parts = heads[0]?.parts[partName]
    ? heads.flatMap((head) => head.parts[partName] ?? [])
    : []
  const lists: RecordOf<K>[][] = []
  for (const part of parts.sort((a, b) => b.serial - a.serial)) {
    const copies = yield* readPart(part)
    const texts = part.texts.map(({ ref }) =>
      new TextDecoder().decode(copies.get(ref))
    )
    const { records, isWhole } = yield* salvageLists(name, texts, pace)
    const deleted = new Set(part.deleted)
    lists.unshift(records.filter((one) => !deleted.has(KEY_OF[name](one))))
    if (isWhole && part.revision) break
  }
  return united(name, lists)
})
