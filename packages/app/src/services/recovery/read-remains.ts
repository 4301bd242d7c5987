import { effectPacer } from '@fanleaf/shared/common/pace'
import type { RecordOf } from '@fanleaf/shared/diary/integrity'
import {
  COLLECTION_NAMES,
  type CollectionName,
  EMPTY_DIARY,
  type ListName,
} from '@fanleaf/shared/diary/schema'
import { SERIES_NAMES } from '@fanleaf/shared/diary/series'
import { withoutDeleted } from '@fanleaf/shared/recovery/deleted'
import { withOwners } from '@fanleaf/shared/recovery/orphans'
import { united } from '@fanleaf/shared/recovery/united'
import * as Effect from 'effect/Effect'
import { readDeleted } from '@/services/recovery/deletions'
import { readSnapshotList } from '@/services/recovery/read-snapshot'
import { inTurn, readHeads } from '@/services/recovery/snapshot-files'
import { seriesPrefix } from '@/services/store/format'
import { KeyValue } from '@/services/store/key-value'
import { forgiving, salvageCore, salvageSeries } from '@/services/store/salvage'

/** The settings of a diary that won't load, or else its snapshot's. */
export const readRemainingSettings = Effect.gen(function* () {
  const { settings } = yield* salvageCore(forgiving(yield* KeyValue))
  return settings ?? (yield* readHeads)[0]?.settings ?? EMPTY_DIARY.settings
})

/**
 * The most that is left of a diary that won't load: each list as the store has
 * it, filled up from the snapshot where it is damaged. Records whose plant or
 * grow is in neither get one called `ownerName`.
 */
export const readRemains = Effect.fnUntraced(function* (ownerName: string) {
  const source = forgiving(yield* KeyValue)
  const { folders, collection } = yield* salvageCore(source)
  const heads = yield* readHeads
  const pace = effectPacer()
  const filledUp = <K extends ListName>(
    name: K,
    partName: string,
    found: { records: RecordOf<K>[]; isWhole: boolean }
  ) =>
    Effect.map(
      readSnapshotList(found.isWhole ? [] : heads, name, partName, pace),
      (copied) => united(name, [copied, found.records])
    )

  const lists: Record<string, unknown> = {}
  const whole = new Set<CollectionName>()
  for (const name of COLLECTION_NAMES) {
    const found = yield* collection(name)
    if (found.isWhole) whole.add(name)
    const defaults = found.isWhole || heads.length ? [] : EMPTY_DIARY[name]
    lists[name] = united(name, [defaults, yield* filledUp(name, name, found)])
  }
  for (const name of SERIES_NAMES) {
    const series: RecordOf<typeof name>[][] = []
    for (const folder of Object.keys({ ...heads[0]?.parts, ...folders })) {
      if (!folder.startsWith(seriesPrefix(name))) continue
      const found = yield* salvageSeries(source, name, folders[folder], pace)
      series.push(yield* filledUp(name, folder, found))
    }
    lists[name] = united(name, series)
  }

  const settings = yield* readRemainingSettings
  const diary = withOwners(
    { ...EMPTY_DIARY, ...lists, settings },
    whole,
    ownerName
  )
  const deleted = yield* readDeleted
  return deleted ? withoutDeleted(diary, deleted, EMPTY_DIARY) : diary
}, inTurn)
