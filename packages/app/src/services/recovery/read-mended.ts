import { effectPacer } from '@fanleaf/shared/common/pace'
import type { ReadError } from '@fanleaf/shared/diary/errors'
import { OWNERS, type RecordOf } from '@fanleaf/shared/diary/integrity'
import type { Diary } from '@fanleaf/shared/diary/schema'
import type { SeriesName } from '@fanleaf/shared/diary/series'
import { united } from '@fanleaf/shared/recovery/united'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { readSnapshotList } from '@/services/recovery/read-snapshot'
import { inTurn, readHeads } from '@/services/recovery/snapshot-files'
import { seriesFolder } from '@/services/store/format'
import { KeyValue } from '@/services/store/key-value'
import { listFolders, salvageSeries } from '@/services/store/salvage'

interface Mended {
  readonly diary: Diary
  /** What each damaged plant or import comes to, by its id. Absent if none is. */
  readonly repairs?: {
    readonly [K in SeriesName]: ReadonlyMap<string, readonly RecordOf<K>[]>
  }
}

const isDamage = ({ reason }: ReadError) => reason === 'damaged'

const rebuild = Effect.fnUntraced(function* <K extends SeriesName>(
  name: K,
  owner: string
) {
  const storage = yield* KeyValue
  const folder = seriesFolder(name, owner)
  const keys = (yield* listFolders(storage))[folder]
  const { records } = yield* salvageSeries(storage, name, keys)
  const copied = yield* readSnapshotList(yield* readHeads, name, folder)
  return united(name, [copied, records])
})

const readOneByOne = Effect.gen(function* () {
  const repository = yield* DiaryRepository
  const { digests: _digests, ...core } = yield* repository.getOutline
  const pace = effectPacer()
  const readEach = Effect.fnUntraced(function* <K extends SeriesName>(
    name: K,
    read: (owner: string) => Effect.Effect<readonly RecordOf<K>[], ReadError>
  ) {
    const repairs = new Map<string, readonly RecordOf<K>[]>()
    const lists: (readonly RecordOf<K>[])[] = []
    for (const { id } of core[OWNERS[name].list]) {
      yield* pace
      const sound = yield* Effect.catchIf(
        read(id),
        isDamage,
        () => Effect.undefined
      )
      const records = sound ?? (yield* inTurn(rebuild(name, id)))
      if (!sound) repairs.set(id, records)
      lists.push(records)
    }
    return { repairs, records: united(name, lists) }
  })

  const entries = yield* readEach('entries', (id) =>
    Effect.map(repository.listEntries(id), (list) => [...list].reverse())
  )
  const hours = yield* readEach('sensorHours', repository.listSensorHours)
  const mended: Mended = {
    diary: { ...core, entries: entries.records, sensorHours: hours.records },
    repairs: { entries: entries.repairs, sensorHours: hours.repairs },
  }
  return mended
})

/**
 * The whole diary. A damaged plant or import comes with what is still readable
 * and what the snapshot has. It changes nothing.
 */
export const readMended = DiaryRepository.use(({ readAll }) => readAll).pipe(
  Effect.map((diary): Mended => ({ diary })),
  Effect.catchIf(isDamage, () => readOneByOne)
)
