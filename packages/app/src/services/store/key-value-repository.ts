import type { ReadError } from '@fanleaf/shared/diary/errors'
import { planChange, planDiary } from '@fanleaf/shared/diary/plan-change'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import * as Semaphore from 'effect/Semaphore'
import {
  DiaryRepository,
  type DiaryStore,
  repositoryOver,
} from '@/services/diary/repository'
import { openElsewhere, saveError, tryPlan } from '@/services/store/attempts'
import { ROOT_KEY, VALUE_PREFIX } from '@/services/store/format'
import {
  KEY_PREFIX,
  KeyValue,
  type KeyValueStore,
} from '@/services/store/key-value'
import { loadState } from '@/services/store/load-state'
import { type OpenDiary, openDiary } from '@/services/store/open-diary'
import type { SeriesReader } from '@/services/store/read-series'
import {
  readEntries,
  readPhotosInUse,
  readSensorHours,
  readWholeDiary,
} from '@/services/store/reads'
import { EMPTY_STATE, outlineOf, type State } from '@/services/store/state'

function storeOver(storage: KeyValueStore): DiaryStore {
  const queue = Semaphore.makeUnsafe(1)
  let current: OpenDiary | undefined
  let losses = 0
  storage.onLost(() => {
    losses++
    current = undefined
  })

  /** Becomes the only writer, and gives a test of whether that has lasted. */
  const hold = Effect.map(storage.acquire, () => {
    const since = losses
    return () => losses === since
  })

  const load = Effect.gen(function* () {
    if (current) return current
    const isHeld = yield* hold
    const state = yield* Effect.mapError(loadState(storage), (error) =>
      isHeld() ? error : openElsewhere()
    )
    if (!isHeld()) return yield* openElsewhere()
    const diary = openDiary(storage, state, isHeld)
    current = diary
    yield* Effect.forkDetach(
      queue.withPermit(
        Effect.suspend(() =>
          current === diary && state.refs ? diary.sweep : Effect.void
        )
      ),
      { startImmediately: true }
    )
    return diary
  })

  const opened = Effect.suspend(() =>
    current ? Effect.succeed(current) : queue.withPermit(load)
  )

  /** Starts over if the diary is erased, replaced or taken over meanwhile. */
  const read = Effect.fnUntraced(function* <A>(
    from: (state: State, reader: SeriesReader) => Effect.Effect<A, ReadError>
  ) {
    for (;;) {
      const diary = yield* opened
      const outcome = yield* Effect.exit(diary.read(from))
      if (diary === current) return yield* outcome
    }
  })

  const write = <E>(work: Effect.Effect<void, E>) =>
    queue.withPermit(Effect.uninterruptible(Effect.mapError(work, saveError)))

  const removeUnder = (prefix: string) =>
    Effect.flatMap(storage.keys, (keys) =>
      storage.remove(keys.filter((key) => key.startsWith(prefix)))
    )

  return {
    getOutline: Effect.map(opened, (diary) => outlineOf(diary.state())),
    entriesOf: (plantId) => read(readEntries(plantId)),
    listSensorHours: (importId) => read(readSensorHours(importId)),
    listPhotosInUse: read(readPhotosInUse),
    readAll: read(readWholeDiary),
    commit: (change, onProgress) =>
      write(
        Effect.gen(function* () {
          const diary = yield* load
          const { core } = diary.state()
          const plan = yield* tryPlan(() => planChange(core, change))
          yield* diary.commit(plan, onProgress)
        })
      ),
    replaceAll: (whole) =>
      write(
        Effect.gen(function* () {
          const diary = openDiary(storage, EMPTY_STATE, yield* hold)
          yield* diary.commit(yield* tryPlan(() => planDiary(whole)))
          current = diary.isHeld() ? diary : undefined
          yield* diary.sweep
        })
      ),
    erase: write(
      Effect.gen(function* () {
        yield* hold
        current = undefined
        yield* storage.remove([ROOT_KEY])
        yield* removeUnder(VALUE_PREFIX)
        yield* removeUnder(KEY_PREFIX)
      })
    ),
  }
}

/** The diary in a key-value store. Nothing is read until it is first used. */
export const KeyValueRepository = Layer.effect(
  DiaryRepository,
  Effect.map(KeyValue, (storage) => repositoryOver(storeOver(storage)))
)
