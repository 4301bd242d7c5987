import { SERIES_NAMES } from '@fanleaf/shared/diary/series'
import { groupBy } from 'effect/Array'
import * as Effect from 'effect/Effect'
import { refsOf } from '@/services/store/batch'
import {
  CORE_FOLDER,
  folderOf,
  seriesFolder,
  VALUE_PREFIX,
} from '@/services/store/format'
import type { KeyValueStore } from '@/services/store/key-value'
import type { SeriesReader } from '@/services/store/read-series'
import type { State } from '@/services/store/state'

/**
 * The store's own keys that a state doesn't name. A folder with as many keys as
 * its row accounts for isn't read, and one that can't be read is left whole.
 */
export const findGarbage = Effect.fnUntraced(function* (
  storage: KeyValueStore,
  reader: SeriesReader,
  state: State
) {
  if (!state.refs) return []
  const keys = (yield* storage.keys).filter((key) =>
    key.startsWith(VALUE_PREFIX)
  )
  const byFolder = groupBy(keys, folderOf)
  const garbage = new Set(keys)
  const keep = (folder: string, refs: readonly string[]) => {
    for (const ref of refs) garbage.delete(folder + ref)
  }

  keep(CORE_FOLDER, Object.values(state.refs).flat())
  for (const name of SERIES_NAMES) {
    keep(CORE_FOLDER, refsOf(state.pages[name]))
    for (const row of state.pages[name].flatMap(({ rows }) => rows)) {
      const folder = seriesFolder(name, row.owner)
      const present = byFolder[folder] ?? []
      const chunks =
        present.length > 1 + row.chunkCount + row.photos.length &&
        (yield* Effect.orElseSucceed(
          reader.chunksOf(name, row),
          () => undefined
        ))
      if (chunks) keep(folder, [row.index, ...row.photos, ...refsOf(chunks)])
      else for (const key of present) garbage.delete(key)
    }
  }
  return [...garbage]
})
